import { useTranslation } from 'react-i18next';

import { SignInButton } from '../../src/components/auth/SignInButton';
import { EmptyState } from '../../src/components/common/EmptyState';
import { ListGroup } from '../../src/components/common/ListGroup';
import { Screen } from '../../src/components/common/Screen';
import { SectionLabel } from '../../src/components/common/SectionLabel';
import { ResetLinkRow } from '../../src/components/sharing/ResetLinkRow';
import { ShareLinkCard } from '../../src/components/sharing/ShareLinkCard';
import { SharingStatusList } from '../../src/components/sharing/SharingStatusList';
import { SharingSwitchCard } from '../../src/components/sharing/SharingSwitchCard';
import { useSession } from '../../src/hooks/useSession';

export default function SharingScreen() {
  const { t } = useTranslation();
  const { user } = useSession();

  if (!user) {
    return (
      <Screen title={t('sharing.title')}>
        <EmptyState
          illustration="ridges"
          title={t('sharing.signedOut.title')}
          message={t('sharing.signedOut.message')}
        >
          <SignInButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t('sharing.title')}>
      <SharingSwitchCard user={user} />
      <SectionLabel>{t('sharing.link.section')}</SectionLabel>
      <ShareLinkCard shareUrl={user.shareUrl} />
      <SectionLabel>{t('sharing.status.section')}</SectionLabel>
      <SharingStatusList />
      <ListGroup>
        <ResetLinkRow />
      </ListGroup>
    </Screen>
  );
}
