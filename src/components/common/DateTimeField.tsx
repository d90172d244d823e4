import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Instant } from '../../domain/time/instant';
import { useRuntime } from '../../hooks/useRuntime';
import { formatDateTime } from '../../i18n/formatTime';
import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';

interface DateTimeFieldProps {
  label: string;
  value: Instant;
  onChange(value: Instant): void;
  minimum?: Instant;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function DateTimeField({
  label,
  value,
  onChange,
  minimum,
  error,
  style,
}: DateTimeFieldProps) {
  const { DateTimePicker } = useRuntime().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedValue = formatDateTime(value);
  return (
    <View style={[styles.field, style]}>
      <Card
        accessibilityLabel={`${label}, ${formattedValue}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{formattedValue}</AppText>
      </Card>
      <FieldError message={error} />
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          initialValue={value}
          minimum={minimum}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(newValue) => {
            setIsPickerOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  box: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  invalid: { borderColor: colors.danger },
});
