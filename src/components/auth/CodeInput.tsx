import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { SIGN_IN_CODE_LENGTH } from '../../domain/user/signInInput';

interface CodeInputProps {
  ref: Ref<OtpInputRef>;
  onChange(code: string): void;
  onFilled(code: string): void;
}

export function CodeInput({ ref, onChange, onFilled }: CodeInputProps) {
  const { t } = useTranslation();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={colors.primary}
      hideStick
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': t('auth.code.label'), keyboardAppearance: 'dark' }}
      textProps={{ allowFontScaling: false }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginVertical: spacing.xs },
  cell: {
    flex: 1,
    height: sizes.climbTarget + spacing.xs,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedCell: { borderWidth: 2 },
  digit: { ...typography.title, color: colors.text },
});
