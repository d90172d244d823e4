import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <WarningCircleIcon size={iconSizes.sm + 4} color={colors.danger} weight="fill" />
      <AppText variant="caption" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
