import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, spacing, toneColors, toneTints, type Tone } from '../../constants/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  icon?: Icon;
  tone?: Tone;
}

/** A small tinted status on a dark surface. On a map or a photo, use Chip. */
export function Badge({ label, icon: BadgeIcon, tone = 'secondary' }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: toneTints[tone] }]}>
      {BadgeIcon && <BadgeIcon size={iconSizes.sm} color={toneColors[tone]} weight="bold" />}
      <AppText variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
