import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { formatInteger } from '../../i18n/formatQuantity';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** The counter appears once this share of `characterLimit` is used. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter near the limit. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="caption" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD && (
          <AppText variant="caption" tone={characterCount > characterLimit ? 'danger' : 'muted'}>
            {`${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  header: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    ...typography.body,
    // A line height misplaces the text of a single-line input on iOS.
    lineHeight: undefined,
    minHeight: sizes.control,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
