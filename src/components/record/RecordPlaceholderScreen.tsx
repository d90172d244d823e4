import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';

/** The screen of a record that is loading, failed to load, or does not exist. */
export function RecordPlaceholderScreen({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <QueryState
        query={query}
        skeletonHeights={[160, 48, 220, 88]}
        errorTitle={t('record.detail.loadFailed')}
      >
        {() => (
          <EmptyState
            icon={EyeSlashIcon}
            title={t('record.detail.missingTitle')}
            message={t('record.detail.missingMessage')}
          >
            <Button
              label={t('record.detail.browse')}
              onPress={() => router.dismissTo('/records')}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
