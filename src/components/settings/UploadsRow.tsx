import { useRouter } from 'expo-router';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { useTranslation } from 'react-i18next';

import { useUploads } from '../../hooks/useUploads';
import { ListRow } from '../common/ListRow';

export function UploadsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const uploads = useUploads();
  const failedCount = uploads.filter((upload) => upload.state === 'failed').length;

  function formatStatus(): string {
    if (failedCount > 0) return t('settings.uploads.failedCount', { count: failedCount });
    if (uploads.length > 0) return t('settings.uploads.waitingCount', { count: uploads.length });
    return t('settings.uploads.allSent');
  }

  return (
    <ListRow
      icon={CloudArrowUpIcon}
      tone={failedCount > 0 ? 'warning' : 'secondary'}
      title={t('settings.uploads.title')}
      value={formatStatus()}
      onPress={() => router.push('/settings/uploads')}
    />
  );
}
