import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { AccountSection } from './AccountSection';
import { NotificationsSection } from './NotificationsSection';
import { PhoneSection } from './PhoneSection';
import { TimeSection } from './TimeSection';
import { WalkSection } from './WalkSection';
import { WatchSection } from './WatchSection';

function PanelContent() {
  return (
    <aside className="panel" aria-label="Simulator">
      <div className="panel-column">
        <WalkSection />
        <TimeSection />
        <PhoneSection />
      </div>
      <div className="panel-column">
        <AccountSection />
        <NotificationsSection />
        <WatchSection />
      </div>
    </aside>
  );
}

/** The panel runs in the app's iframe, and draws into the page around it. */
function PanelBesideFrame() {
  const [container] = useState(() => window.parent.document.createElement('div'));

  useEffect(() => {
    const removePanel = () => container.remove();
    window.parent.document.getElementById('panel-slot')?.replaceChildren(container);
    // The page outlives a reload of the iframe, after which this panel's controls do nothing.
    window.addEventListener('beforeunload', removePanel);
    return () => window.removeEventListener('beforeunload', removePanel);
  }, [container]);

  return createPortal(<PanelContent />, container);
}

function PanelBehindToggle() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Simulator
      </button>
      {isOpen && (
        <div className="panel-drawer">
          <PanelContent />
        </div>
      )}
    </>
  );
}

export function ControlPanel() {
  return window.self === window.top ? <PanelBehindToggle /> : <PanelBesideFrame />;
}
