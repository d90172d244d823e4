import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { ContourArtwork } from './ContourArtwork';
import { RidgeArtwork } from './RidgeArtwork';

const MAX_ILLUSTRATION_SIZE = 168;
const ILLUSTRATION_SHARE_OF_HEIGHT = 0.2;

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: 'map' | 'ridges';
  /** A quieter picture than `illustration`, for no results, errors and signed-out states. */
  icon?: Icon;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon: StateIcon,
  children,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_SHARE_OF_HEIGHT);
  return (
    <View style={styles.state}>
      {illustration && (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
          {illustration === 'map' ? (
            <ContourArtwork />
          ) : (
            <RidgeArtwork
              palette="dawn"
              horizon={0.42}
              style={{ width: size * 1.5, height: size }}
            />
          )}
        </View>
      )}
      {StateIcon && (
        <View style={[styles.circle, styles.iconCircle]}>
          <StateIcon size={iconSizes.xl} color={colors.textSecondary} />
        </View>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  iconCircle: { width: 72, height: 72, backgroundColor: colors.surfaceElevated },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.sm },
});
