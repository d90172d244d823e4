import { Suspense, use, type ReactNode } from 'react';

interface StartupGateProps {
  startup: Promise<void>;
  children: ReactNode;
}

function AfterStartup({ startup, children }: StartupGateProps) {
  use(startup);
  return children;
}

export function StartupGate(props: StartupGateProps) {
  return (
    <Suspense>
      <AfterStartup {...props} />
    </Suspense>
  );
}
