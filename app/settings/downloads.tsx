import { useRouter } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryState } from '../../src/components/common/QueryState';
import { Screen } from '../../src/components/common/Screen';
import { SectionLabel } from '../../src/components/common/SectionLabel';
import { StatRow } from '../../src/components/common/StatRow';
import { SavedAreaList } from '../../src/components/downloads/SavedAreaList';
import { UnfinishedDownloads } from '../../src/components/downloads/UnfinishedDownloads';
import { useMapAreas, useStorageUsage } from '../../src/hooks/map/useMapAreas';
import { formatBytes } from '../../src/i18n/formatQuantity';

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const areas = useMapAreas();
  const storageQuery = useStorageUsage();
  const storedAreas = areas.filter(({ status }) => status !== 'downloading').reverse();

  return (
    <Screen
      title={t('downloads.manage.title')}
      footer={
        <Button
          icon={DownloadSimpleIcon}
          label={t('downloads.picker.title')}
          onPress={() => router.push('/map/download')}
        />
      }
    >
      <QueryState query={storageQuery} skeletonHeights={[78]}>
        {({ usedBytes, freeBytes }) => (
          <Card>
            <StatRow
              stats={[
                { label: t('downloads.manage.used'), value: formatBytes(usedBytes) },
                { label: t('downloads.manage.free'), value: formatBytes(freeBytes) },
              ]}
            />
          </Card>
        )}
      </QueryState>
      <UnfinishedDownloads />
      {areas.length === 0 && (
        <EmptyState
          illustration="map"
          title={t('downloads.manage.emptyTitle')}
          message={t('downloads.manage.emptyMessage')}
        />
      )}
      {storedAreas.length > 0 && (
        <>
          <SectionLabel>{t('downloads.manage.areas')}</SectionLabel>
          <SavedAreaList areas={storedAreas} />
          <AppText variant="caption" tone="muted">
            {t('downloads.manage.sharedTiles')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
