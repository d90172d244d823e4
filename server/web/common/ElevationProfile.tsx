import { formatInteger, formatKilometers } from './format';

const WIDTH = 340;
const HEIGHT = 116;
const PLOT = { left: 40, right: 332, top: 10, bottom: 96 };
const GRID_STEPS_M = [50, 100, 200, 250, 500, 1000, 2000, 5000];
const MAX_GRID_LINE_COUNT = 4;

export interface ProfilePoint {
  distanceM: number;
  elevationM: number | null;
}

interface Sample {
  distanceM: number;
  elevationM: number;
}

interface ElevationProfileProps {
  points: ProfilePoint[];
  label: string;
  /** The position to mark. The part before it is shaded as walked. */
  progress?: { distanceM: number; isStale: boolean };
}

function hasElevation(point: ProfilePoint): point is Sample {
  return point.elevationM !== null;
}

/** Returns the samples up to `distanceM`, ending with one interpolated at that distance. */
function sliceSamples(samples: Sample[], distanceM: number): Sample[] {
  const before = samples.filter((sample) => sample.distanceM <= distanceM);
  const previous = before.at(-1);
  const next = samples[before.length];
  if (!previous || !next) return before;

  const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
  const elevationM = previous.elevationM + fraction * (next.elevationM - previous.elevationM);
  return [...before, { distanceM, elevationM }];
}

function getGridElevations(minM: number, maxM: number): number[] {
  const stepM = GRID_STEPS_M.find((step) => (maxM - minM) / step < MAX_GRID_LINE_COUNT) ?? Infinity;
  const firstIndex = Math.ceil(minM / stepM);
  const length = Math.floor(maxM / stepM) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * stepM);
}

/** Renders nothing unless at least two points have an elevation. */
export function ElevationProfile({ points, label, progress }: ElevationProfileProps) {
  const samples = points.filter(hasElevation);
  const totalDistanceM = points.at(-1)?.distanceM ?? 0;
  if (samples.length < 2 || totalDistanceM === 0) return null;

  const elevations = samples.map((sample) => sample.elevationM);
  const minM = Math.min(...elevations) - 50;
  const maxM = Math.max(...elevations) + 20;
  const getX = (distanceM: number) =>
    Math.round(PLOT.left + (distanceM / totalDistanceM) * (PLOT.right - PLOT.left));
  const getY = (elevationM: number) =>
    Number(
      (PLOT.bottom - ((elevationM - minM) / (maxM - minM)) * (PLOT.bottom - PLOT.top)).toFixed(1),
    );
  const formatLine = (line: Sample[]) =>
    `M${line.map((sample) => `${getX(sample.distanceM)} ${getY(sample.elevationM)}`).join(' ')}`;
  const formatArea = (line: Sample[]) =>
    `${formatLine(line)}V${PLOT.bottom}H${getX(line[0]?.distanceM ?? 0)}z`;

  const walked = progress ? sliceSamples(samples, progress.distanceM) : [];
  const marker = walked.at(-1);

  return (
    <svg class="profile" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} role="img" aria-label={label}>
      {getGridElevations(minM, maxM).map((elevationM) => (
        <g key={elevationM}>
          <path class="profile-grid" d={`M${PLOT.left} ${getY(elevationM)}H${PLOT.right}`} />
          <text x={PLOT.left - 7} y={getY(elevationM) + 4} text-anchor="end">
            {formatInteger(elevationM)}
          </text>
        </g>
      ))}
      <path class="profile-area" d={formatArea(samples)} />
      {marker && <path class="profile-walked" d={formatArea(walked)} />}
      <path class="profile-line" d={formatLine(samples)} />
      {marker && (
        <circle
          class={progress?.isStale ? 'profile-marker is-stale' : 'profile-marker'}
          cx={getX(marker.distanceM)}
          cy={getY(marker.elevationM)}
          r="6"
        />
      )}
      <text x={PLOT.left} y={HEIGHT - 3}>
        0
      </text>
      <text x={PLOT.right} y={HEIGHT - 3} text-anchor="end">
        {formatKilometers(totalDistanceM)}
      </text>
    </svg>
  );
}
