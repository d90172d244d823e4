import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';

import type { WatcherText } from './text/en';

const FEEDBACK_DURATION_MS = 2000;

interface CopyButtonProps {
  value: string;
  class: string;
  label?: string;
  text: WatcherText;
  children: ComponentChildren;
}

export function CopyButton({ value, class: className, label, text, children }: CopyButtonProps) {
  const [outcome, setOutcome] = useState<'done' | 'failed' | null>(null);

  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setOutcome(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copyValue() {
    try {
      await navigator.clipboard.writeText(value);
      setOutcome('done');
    } catch {
      setOutcome('failed');
    }
  }

  return (
    <button
      class={`${className} needs-script`}
      aria-label={outcome ? undefined : label}
      aria-live="polite"
      onClick={copyValue}
    >
      {outcome ? text.copy[outcome] : children}
    </button>
  );
}
