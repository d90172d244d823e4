import { useRouter } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Screen } from '../../src/components/common/Screen';
import { SectionLabel } from '../../src/components/common/SectionLabel';
import { AccountSettings } from '../../src/components/settings/AccountSettings';
import { ClimbingSettings } from '../../src/components/settings/ClimbingSettings';
import { DeleteAccountRow } from '../../src/components/settings/DeleteAccountRow';
import { LanguageRow } from '../../src/components/settings/LanguageRow';
import { ProfileCard } from '../../src/components/settings/ProfileCard';
import { SignOutRow } from '../../src/components/settings/SignOutRow';
import { useSession } from '../../src/hooks/useSession';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();

  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      <ProfileCard />
      <SectionLabel>{t('settings.sections.climbing')}</SectionLabel>
      <ClimbingSettings />
      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <AccountSettings />
      <SectionLabel>{t('settings.sections.app')}</SectionLabel>
      <ListGroup>
        <LanguageRow />
        <ListRow
          icon={ShieldCheckIcon}
          title={t('settings.privacy.title')}
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon={InfoIcon}
          title={t('settings.about.title')}
          onPress={() => router.push('/settings/about')}
        />
      </ListGroup>
      {user && (
        <ListGroup>
          <SignOutRow userId={user.id} />
          <DeleteAccountRow userId={user.id} />
        </ListGroup>
      )}
    </Screen>
  );
}
