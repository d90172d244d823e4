import Slider from '@react-native-community/slider';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, tabularNumbers } from '../../constants/theme';
import type { TimeRange } from '../../domain/record/tripRecord';
import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import { formatDateTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface TimeSliderProps {
  label: string;
  bounds: TimeRange;
  value: Instant;
  /** The side of the thumb that is drawn in colour. */
  keptSide: 'before' | 'after';
  /** `value` can lie just outside `bounds`. */
  onChange(value: Instant): void;
}

export function TimeSlider({ label, bounds, value, keptSide, onChange }: TimeSliderProps) {
  const { t } = useTranslation();
  // The native slider holds a 32-bit float, so it counts minutes from the start, not instants.
  const countMinutes = (at: Instant) => Math.ceil((at - bounds.startedAt) / MINUTE_MS);
  const formattedValue = formatDateTime(value);
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="bodyStrong" style={tabularNumbers}>
          {formattedValue}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={MinusIcon}
          variant="filled"
          label={t('record.trim.earlier', { end: label })}
          onPress={() => onChange(value - MINUTE_MS)}
        />
        <Slider
          // A native view reads only these two, and the preview only the `aria-` props.
          accessibilityLabel={label}
          accessibilityValue={{ text: formattedValue }}
          aria-label={label}
          aria-valuenow={countMinutes(value)}
          aria-valuetext={formattedValue}
          step={1}
          maximumValue={countMinutes(bounds.endedAt)}
          value={countMinutes(value)}
          minimumTrackTintColor={keptSide === 'before' ? colors.primary : colors.border}
          maximumTrackTintColor={keptSide === 'after' ? colors.primary : colors.border}
          thumbTintColor={colors.text}
          onValueChange={(minutes) => {
            // The slider also reports a value that it was given, which must not round `value`.
            if (minutes !== countMinutes(value)) onChange(bounds.startedAt + minutes * MINUTE_MS);
          }}
          style={styles.slider}
        />
        <IconButton
          icon={PlusIcon}
          variant="filled"
          label={t('record.trim.later', { end: label })}
          onPress={() => onChange(value + MINUTE_MS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
