import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { FULL_ZOOM_RANGE, MIN_TRAIL_ZOOM } from '../../domain/tiles/mapArea';
import { listZooms, toggleZoom, type ZoomRange } from '../../domain/tiles/zoomRange';
import { joinDetails } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { formatZoomRange } from './formatArea';

interface ZoomLevelPickerProps {
  range: ZoomRange;
  onChange(range: ZoomRange): void;
}

export function ZoomLevelPicker({ range, onChange }: ZoomLevelPickerProps) {
  const { t } = useTranslation();
  const showsTrails = range.maxZoom >= MIN_TRAIL_ZOOM;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{t('downloads.picker.zoomLevels')}</AppText>
        <AppText variant="caption" tone={showsTrails ? 'secondary' : 'warning'}>
          {joinDetails(
            formatZoomRange(range),
            t(showsTrails ? 'downloads.picker.showsTrails' : 'downloads.picker.hidesTrails'),
          )}
        </AppText>
      </View>
      <View style={styles.levels}>
        {listZooms(FULL_ZOOM_RANGE).map((zoom) => {
          const isSelected = zoom >= range.minZoom && zoom <= range.maxZoom;
          return (
            <Touchable
              key={zoom}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('downloads.picker.zoomLevel', { zoom })}
              onPress={() => onChange(toggleZoom(range, zoom))}
              style={styles.target}
            >
              <View style={[styles.level, isSelected ? styles.selected : styles.unselected]}>
                <AppText
                  variant="control"
                  tone={isSelected ? 'primary' : 'muted'}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {zoom}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  levels: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
  level: {
    width: '90%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  unselected: { borderColor: colors.border, borderStyle: 'dashed' },
});
