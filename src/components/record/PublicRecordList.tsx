import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicRecords } from '../../hooks/records/usePublicRecords';
import { formatError } from '../../i18n/formatError';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { SearchField } from '../common/SearchField';
import { Skeleton } from '../common/Skeleton';
import { AdCard } from '../purchases/AdCard';
import { RECORD_SKELETON_HEIGHTS, RecordList } from './RecordList';

const MAX_SEARCH_LENGTH = 100;

function NoResults({ query }: { query: string }) {
  const { t } = useTranslation();
  return query === '' ? (
    <EmptyState
      illustration="ridges"
      title={t('record.list.emptyPublicTitle')}
      message={t('record.list.emptyPublicMessage')}
    />
  ) : (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('record.list.noResultsTitle', { query })}
      message={t('record.list.noResultsMessage')}
    />
  );
}

export function PublicRecordList() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { result, query } = usePublicRecords(searchText);

  function loadMore() {
    if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
  }

  function renderFooter() {
    if (result.isFetchingNextPage) return <Skeleton heights={RECORD_SKELETON_HEIGHTS.slice(1)} />;
    if (!result.isFetchNextPageError) return <AdCard />;
    return (
      <Banner
        title={t('record.list.moreFailed')}
        message={formatError(result.error)}
        action={{ label: t('record.upload.retry'), onPress: loadMore }}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('record.list.searchPlaceholder')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
      />
      <RecordList
        key={query}
        records={result.data ?? []}
        footer={renderFooter()}
        onRefresh={result.refetch}
        onEndReached={loadMore}
        placeholder={
          <QueryState
            query={result}
            skeletonHeights={RECORD_SKELETON_HEIGHTS}
            errorTitle={t('record.list.loadFailed')}
          >
            {() => <NoResults query={query} />}
          </QueryState>
        }
      />
    </>
  );
}
