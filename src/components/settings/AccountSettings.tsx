import { useRouter } from 'expo-router';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { UploadsRow } from './UploadsRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();

  return (
    <ListGroup>
      <ListRow
        icon={SealCheckIcon}
        title={t('settings.noticeAccount')}
        value={t(user?.noticeAccountLinked ? 'settings.linked' : 'settings.notLinked')}
        onPress={() => router.push('/settings/notice-account')}
      />
      <ListRow
        icon={CloudSunIcon}
        title={t('settings.weatherAccount')}
        onPress={() => router.push('/settings/weather-account')}
      />
      <ListRow
        icon={ShoppingBagIcon}
        title={t('settings.purchases')}
        subtitle={t('settings.purchasesHint')}
        onPress={() => router.push('/settings/purchases')}
      />
      <UploadsRow />
    </ListGroup>
  );
}
