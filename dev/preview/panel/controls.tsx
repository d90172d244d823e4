import { useState, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  onClick(): unknown;
  isPrimary?: boolean;
}

/** Stays disabled until `onClick` settles, and shows its error. */
export function ActionButton({ label, onClick, isPrimary }: ActionButtonProps) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleClick() {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await onClick();
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
    setIsRunning(false);
  }

  return (
    <>
      <button
        className={isPrimary ? 'action primary' : 'action'}
        disabled={isRunning}
        onClick={handleClick}
      >
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

export function ExternalLink({ label, url }: { label: string; url: string }) {
  return (
    <a className="action" href={url} target="_blank" rel="noreferrer">
      {label} ↗
    </a>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <button className="toggle" role="switch" aria-checked={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption?(option: Value): string;
  onChange(value: Value): void;
}

export function Choice<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, options, value, formatOption = String, onChange } = props;
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      {options.map((option) => (
        <button
          key={option}
          role="radio"
          aria-checked={option === value}
          onClick={() => onChange(option)}
        >
          {formatOption(option)}
        </button>
      ))}
    </div>
  );
}
