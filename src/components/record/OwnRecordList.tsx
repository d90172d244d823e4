import { useRouter } from 'expo-router';
import { PersonSimpleHikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleHike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOwnRecords } from '../../hooks/records/useOwnRecords';
import { useSession } from '../../hooks/useSession';
import { formatError } from '../../i18n/formatError';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { AdCard } from '../purchases/AdCard';
import { RECORD_SKELETON_HEIGHTS, RecordList } from './RecordList';
import { UploadStatus } from './UploadStatus';

function NoRecords() {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedOut = useSession().status === 'signedOut';
  return (
    <EmptyState
      illustration="ridges"
      title={t('record.list.emptyTitle')}
      message={t('record.list.emptyMessage')}
    >
      <Button
        icon={PersonSimpleHikeIcon}
        label={t('record.list.startClimb')}
        onPress={() => router.navigate('/climb')}
      />
      {isSignedOut && (
        <Button
          variant="text"
          label={t('record.list.signInToRestore')}
          onPress={() => router.push('/sign-in')}
        />
      )}
    </EmptyState>
  );
}

export function OwnRecordList() {
  const { t } = useTranslation();
  const { list, sync, canSync } = useOwnRecords();
  const records = list.data ?? [];
  // An empty phone says nothing about the account until the server has answered.
  const emptyQuery = canSync && list.isSuccess ? sync : list;

  const header = (
    <View>
      <UploadStatus style={styles.notice} />
      {canSync && sync.isError && records.length > 0 && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            title={t('record.list.syncFailed')}
            message={formatError(sync.error)}
            action={{ label: t('record.upload.retry'), onPress: sync.refetch }}
          />
        </View>
      )}
    </View>
  );
  return (
    <RecordList
      records={records}
      header={header}
      footer={<AdCard />}
      onRefresh={canSync ? sync.refetch : list.refetch}
      placeholder={
        <QueryState<unknown>
          query={emptyQuery}
          skeletonHeights={RECORD_SKELETON_HEIGHTS}
          errorTitle={t('record.list.loadFailed')}
        >
          {() => <NoRecords />}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
