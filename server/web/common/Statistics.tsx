export interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

export function Statistics({ statistics }: { statistics: Statistic[] }) {
  if (statistics.length === 0) return null;
  return (
    <dl class="card statistics">
      {statistics.map(({ label, value, unit }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>
            {value}
            {unit && <small> {unit}</small>}
          </dd>
        </div>
      ))}
    </dl>
  );
}
