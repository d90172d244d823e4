import type { ComponentChildren } from 'preact';

import { Cover } from './Cover';

interface EmptyStateProps {
  title: string;
  message: string;
  headingTag: 'h1' | 'h2';
  children?: ComponentChildren;
}

export function EmptyState({ title, message, headingTag: Heading, children }: EmptyStateProps) {
  return (
    <section class="empty-state">
      <Cover url={null} />
      <Heading>{title}</Heading>
      <p>{message}</p>
      {children}
    </section>
  );
}
