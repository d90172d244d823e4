import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharingSummary } from '../../hooks/sharing/useSharingSummary';
import { useSharingSwitch } from '../../hooks/sharing/useSharingSwitch';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { RoundAction } from '../common/RoundAction';
import { Sheet } from '../common/Sheet';
import { ShareLinkCard } from './ShareLinkCard';
import { SharingConsentSheet } from './SharingConsentSheet';
import { SharingStatusList } from './SharingStatusList';

/** The Climb tab's toggle. Stopping takes a second tap, so that a glove cannot do it unnoticed. */
export function SharingAction() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { isClimbShared, isClimbOfOtherAccount } = useSharingSummary();
  const { requestTurnOn, turnOff, consentSheetProps } = useSharingSwitch();
  const [isStatusOpen, setIsStatusOpen] = useState(false);

  function handlePress() {
    if (isClimbOfOtherAccount) showToast(t('sharing.status.otherAccount'), 'error');
    else if (isClimbShared) setIsStatusOpen(true);
    else requestTurnOn();
  }

  function stopSharing() {
    turnOff();
    setIsStatusOpen(false);
  }

  return (
    <>
      <RoundAction
        icon={BroadcastIcon}
        label={t(isClimbShared ? 'sharing.action.on' : 'sharing.action.start')}
        variant={isClimbShared ? 'active' : 'default'}
        onPress={handlePress}
      />
      <SharingConsentSheet {...consentSheetProps} />
      <Sheet
        isOpen={isStatusOpen}
        title={t('sharing.title')}
        onClose={() => setIsStatusOpen(false)}
        footer={
          <Button variant="secondary" label={t('sharing.action.stop')} onPress={stopSharing} />
        }
      >
        <SharingStatusList />
        {user && <ShareLinkCard shareUrl={user.shareUrl} />}
      </Sheet>
    </>
  );
}
