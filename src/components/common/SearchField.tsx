import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  colors,
  floatingShadow,
  iconSizes,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
  isOnMap?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ isOnMap = false, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, isOnMap && floatingShadow]}>
      <MagnifyingGlassIcon size={iconSizes.md} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={XCircleIcon}
          label={t('common.clear')}
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
