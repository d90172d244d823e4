import { useRouter } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { useTranslation } from 'react-i18next';

import { useSharingSummary } from '../../hooks/sharing/useSharingSummary';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { WatchStatusRow } from '../watch/WatchStatusRow';

export function ClimbingSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isEnabled, intervalMin } = useSharingSummary();

  return (
    <ListGroup>
      <ListRow
        icon={BroadcastIcon}
        tone={isEnabled ? 'primary' : 'secondary'}
        title={t('sharing.title')}
        value={isEnabled ? t('settings.sharing.on', { intervalMin }) : t('settings.sharing.off')}
        onPress={() => router.push('/settings/sharing')}
      />
      <ListRow
        icon={DownloadSimpleIcon}
        title={t('settings.downloads')}
        onPress={() => router.push('/settings/downloads')}
      />
      <ListRow
        icon={GpsFixIcon}
        title={t('settings.gpsTips')}
        onPress={() => router.push('/settings/gps-tips')}
      />
      <WatchStatusRow />
    </ListGroup>
  );
}
