import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import { PLACE_KINDS, type PlaceKind } from '../../domain/place/placePoint';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PLACE_ICONS } from '../map/placeIcons';

interface KindPickerProps {
  value: PlaceKind | null;
  onChange(kind: PlaceKind | null): void;
}

export function KindPicker({ value, onChange }: KindPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('routeEditor.point.kind')} style={styles.options}>
      {[...PLACE_KINDS, null].map((kind) => {
        const KindIcon = kind && PLACE_ICONS[kind];
        const isSelected = kind === value;
        const color = isSelected ? colors.onPrimary : colors.textSecondary;
        return (
          <Touchable
            key={String(kind)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {KindIcon && <KindIcon size={iconSizes.sm + 2} color={color} weight="bold" />}
            <AppText variant="captionStrong" style={{ color }}>
              {kind ? t(`map.kinds.${kind}`) : t('routeEditor.point.noKind')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { backgroundColor: colors.primary },
});
