import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { mergePlaces } from '../../lib/places/createPlaceCatalog';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

const DEBOUNCE_DELAY_MS = 200;

/** Searches saved places and, when online, the server. Saved results never wait for the network. */
export function usePlaceSearch(input: string) {
  const { places } = useRuntime();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setText(input.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [input]);

  const saved = useQuery({
    queryKey: ['placeSearch', 'saved', text],
    queryFn: () => places.searchSaved(text),
    placeholderData: keepPreviousData,
  });
  const online = useQuery({
    queryKey: ['placeSearch', 'server', text],
    queryFn: ({ signal }) => places.searchOnline(text, signal),
    enabled: isOnline && text !== '',
  });

  return {
    places: mergePlaces(online.data ?? [], saved.data ?? []),
    isSearching: text !== input.trim() || saved.isFetching || online.isFetching,
    error: saved.error ?? (isOnline ? online.error : null),
    retry(): void {
      void saved.refetch();
      if (isOnline) void online.refetch();
    },
  };
}
