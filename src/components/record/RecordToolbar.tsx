import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import type { RecordView } from '../../domain/record/recordView';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { RecordMenu } from './RecordMenu';

/** Floats over the cover, and becomes a titled bar once the page has scrolled under it. */
export function RecordToolbar({
  record,
  isOverCover,
}: {
  record: RecordView;
  isOverCover: boolean;
}) {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.toolbar, !isOverCover && styles.solid, { paddingTop }]}>
      <BackButton variant="floating" />
      <AppText aria-hidden variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {isOverCover ? '' : record.title}
      </AppText>
      <RecordMenu record={record} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.background },
  title: { flex: 1 },
});
