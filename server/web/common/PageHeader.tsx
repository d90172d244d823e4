import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

/** The brand mark, with `children` at the opposite end. */
export function PageHeader({ children }: { children?: ComponentChildren }) {
  return (
    <header class="page-header">
      <span class="brand">
        <Icon name="brand" />
        Shirube
      </span>
      {children}
    </header>
  );
}
