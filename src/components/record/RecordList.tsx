import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { RecordSummary } from '../../domain/record/recordView';
import { RecordCard } from './RecordCard';

export const RECORD_SKELETON_HEIGHTS = [236, 236];

interface RecordListProps {
  records: RecordSummary[];
  header?: ReactElement;
  footer: ReactElement;
  /** Shown instead of the list when there are no records. */
  placeholder: ReactElement;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

export function RecordList(props: RecordListProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    void props.onRefresh().finally(() => setIsRefreshing(false));
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: (
      <RefreshControl refreshing={isRefreshing} tintColor={colors.primary} onRefresh={refresh} />
    ),
  } as const;

  if (props.records.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.placeholder}>
        {props.header}
        {props.placeholder}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={props.records}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RecordCard record={item} />
        </View>
      )}
      // A new record or search result must appear at the top, not push the list down.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={styles.item}
      onEndReached={props.onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  item: { paddingBottom: spacing.md },
});
