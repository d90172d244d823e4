import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlacePoint } from '../../domain/place/placePoint';
import { usePlaceSearch } from '../../hooks/map/usePlaceSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPlaceName, formatSecondaryPlaceName } from '../../i18n/formatName';
import { formatElevation, joinDetails } from '../../i18n/formatQuantity';
import { MAX_SEARCH_TEXT_LENGTH } from '../../lib/places/createPlaceCatalog';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OfflineChip } from '../common/OfflineChip';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';
import { PLACE_ICONS } from './placeIcons';

interface PlaceSearchSheetProps {
  isOpen: boolean;
  /** The sheet stays open until the caller closes it. */
  onSelect(place: PlacePoint): void;
  onClose(): void;
}

function SearchResults({ text, onSelect }: { text: string; onSelect(place: PlacePoint): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { places, isSearching, error, retry } = usePlaceSearch(text);

  if (text.trim() === '') {
    return <EmptyState title={t('map.search.promptTitle')} message={t('map.search.prompt')} />;
  }
  if (places.length === 0) {
    if (isSearching) return <Skeleton heights={[56, 56, 56]} />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('map.search.noResults')}
        message={t(isOnline ? 'map.search.noResultsAdvice' : 'map.search.noSavedResultsAdvice')}
      />
    );
  }
  return (
    <>
      {error && (
        <Banner
          title={t('map.search.serverFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <ListGroup>
        {places.map((place) => (
          <ListRow
            key={place.id}
            icon={PLACE_ICONS[place.kind]}
            title={formatPlaceName(place)}
            subtitle={joinDetails(t(`map.kinds.${place.kind}`), formatSecondaryPlaceName(place))}
            value={formatElevation(place.elevationM)}
            hasChevron={false}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function SearchContent({ onSelect }: Pick<PlaceSearchSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <>
      <SearchField
        autoFocus
        placeholder={t('map.search.placeholder')}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <OfflineChip detail={t('map.search.savedOnly')} />
        <SearchResults text={text} onSelect={onSelect} />
      </ScrollView>
    </>
  );
}

export function PlaceSearchSheet({ isOpen, onSelect, onClose }: PlaceSearchSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('map.search.title')} isScrollable={false} onClose={onClose}>
      <SearchContent onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.md },
});
