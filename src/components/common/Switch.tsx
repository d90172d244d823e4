import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Touchable } from './Touchable';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.white },
});
