import type { Icon } from 'phosphor-react-native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TONE_STYLES = {
  info: { backgroundColor: colors.surfaceElevated, accentColor: colors.primary },
  warning: { backgroundColor: colors.warningTint, accentColor: colors.warning },
  error: { backgroundColor: colors.dangerTint, accentColor: colors.danger },
  danger: { backgroundColor: colors.dangerFill, accentColor: colors.text },
};

/** True inside the tab bar, where a banner is a strip across the screen. */
export const IsBannerDockedContext = createContext(false);

interface BannerProps {
  title: string;
  message?: string | null;
  /** `danger` is solid red, for off route and a failed descent report; `error` is for the rest. */
  tone?: keyof typeof TONE_STYLES;
  icon?: Icon;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Sets the title in the heading size, for an alert that is read at arm's length. */
  isLarge?: boolean;
  /** Rendered under the text, such as a ButtonRow. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon: BannerIcon = tone === 'info' ? InfoIcon : WarningIcon,
  action,
  onDismiss,
  isLarge = false,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const isDocked = useContext(IsBannerDockedContext);
  const { backgroundColor, accentColor } = TONE_STYLES[tone];
  return (
    <View style={[styles.banner, isDocked && styles.docked, { backgroundColor }]}>
      <View style={styles.row}>
        <BannerIcon
          size={isLarge ? iconSizes.xl : iconSizes.lg}
          color={accentColor}
          weight="fill"
        />
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <AppText variant={isLarge ? 'heading' : 'control'}>{title}</AppText>
          {message ? <AppText variant={isLarge ? 'control' : 'caption'}>{message}</AppText> : null}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="control" align="right" style={{ color: accentColor }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        {onDismiss && (
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  docked: { borderRadius: 0, paddingVertical: spacing.sm, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  dismiss: { margin: -spacing.sm },
});
