import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

const SEARCH_DEBOUNCE_MS = 300;
const FIRST_PAGE: { cursor?: string } = {};

export function usePublicRecords(searchText: string) {
  const { records } = useRuntime();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState(searchText.trim());

  useEffect(() => {
    const timer = setTimeout(() => setQuery(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const result = useInfiniteQuery({
    queryKey: recordQueryKeys.publicSearch(query),
    queryFn: ({ pageParam }) => records.searchPublicRecords(query, pageParam.cursor),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });

  const retryAfterError = useEffectEvent(() => result.isError && result.refetch());
  useEffect(() => {
    if (isOnline) void retryAfterError();
  }, [isOnline]);

  return { result, query };
}
