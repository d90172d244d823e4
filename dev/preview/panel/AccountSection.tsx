import { useSession } from '../../../src/hooks/useSession';
import { getApiUrl } from '../simulator/devServer';
import { phoneStore } from '../simulator/phoneStore';
import { resetPhone } from '../simulator/resetPhone';
import { ActionButton, Choice, ExternalLink, Section } from './controls';
import { NoticeModeActions } from './NoticeModeActions';
import { usePhoneState, useSimulator } from './simulatorContext';

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

export function AccountSection() {
  const simulator = useSimulator();
  const { purchaseOutcome } = usePhoneState();
  const { status, user } = useSession();

  return (
    <Section title="Account">
      <div className="summary">
        <strong>{user ? user.displayName || 'No name yet' : 'Signed out'}</strong>
        <span>{user?.email}</span>
      </div>
      <div className="actions">
        {status !== 'signedIn' && (
          <ActionButton label="Sign in as the demo user" onClick={() => simulator.signIn()} />
        )}
        {user && <ExternalLink label="Watcher page" url={user.shareUrl} />}
        <ExternalLink label="Dev inbox" url={`${getApiUrl()}/dev/inbox`} />
      </div>
      {user?.email && user.noticeAccountLinked && <NoticeModeActions email={user.email} />}
      <Choice
        label="Store"
        options={PURCHASE_OUTCOMES}
        value={purchaseOutcome}
        onChange={(outcome) => phoneStore.setState({ purchaseOutcome: outcome })}
      />
      <div className="actions">
        <ActionButton label="Kill and relaunch" onClick={() => window.location.reload()} />
        <ActionButton label="Erase the phone" onClick={resetPhone} />
      </div>
    </Section>
  );
}
