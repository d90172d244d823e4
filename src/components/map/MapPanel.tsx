import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { colors, radii, spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';

interface MapPanelProps {
  children: ReactNode;
  onClose(): void;
  onHeightChange(height: number): void;
}

/** A sheet at the foot of the map that leaves the map usable. Its first line is a short label. */
export function MapPanel({ children, onClose, onHeightChange }: MapPanelProps) {
  const { t } = useTranslation();
  return (
    <View
      style={styles.panel}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
      <IconButton
        icon={XIcon}
        label={t('common.close')}
        tone="secondary"
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    padding: spacing.page,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
