import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface AreaRowProps {
  icon: Icon;
  title: string;
  subtitle: string;
  isSelected?: boolean;
  onPress(): void;
  /** A second control, beside the pressable part and not inside it. */
  trailing: ReactNode;
}

/** Draws the divider above a row of a ListGroup. */
export function DividedRow({ children }: { children: ReactNode }) {
  return <View style={[styles.divided, styles.padded]}>{children}</View>;
}

export function AreaRow({ icon: RowIcon, isSelected = false, ...props }: AreaRowProps) {
  return (
    <View style={[styles.divided, styles.row]}>
      <Touchable onPress={props.onPress} style={[styles.row, styles.padded, styles.main]}>
        <RowIcon
          size={iconSizes.lg}
          color={isSelected ? colors.primary : colors.textSecondary}
          weight={isSelected ? 'fill' : 'regular'}
        />
        <View style={styles.text}>
          <AppText variant="bodyMedium">{props.title}</AppText>
          <AppText variant="caption" tone="secondary">
            {props.subtitle}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.trailing}>{props.trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  padded: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: spacing.md },
  text: { flex: 1 },
  trailing: { width: sizes.touchTarget, alignItems: 'center' },
});
