import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, floatingShadow, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Looks like a search field on the map, and opens the search sheet. */
export function SearchButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t('map.search.title')} onPress={onPress} style={styles.button}>
      <MagnifyingGlassIcon size={iconSizes.md} color={colors.textSecondary} />
      <AppText tone="secondary" numberOfLines={1} style={styles.label}>
        {t('map.search.placeholder')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
});
