import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, floatingShadow, iconSizes, radii, spacing } from '../../constants/theme';
import { hideToast, toastStore } from '../../lib/toast/showToast';
import { AppText } from './AppText';

const TOAST_KINDS = {
  success: { icon: CheckCircleIcon, color: colors.primary, durationMs: 3000 },
  error: { icon: WarningCircleIcon, color: colors.danger, durationMs: 7000 },
};

/** Times and announces the current toast, and shows it while no sheet is open. */
export function ToastHost() {
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastView />;
}

/** Shows the current toast while its sheet is the topmost. */
export function SheetToastHost() {
  const sheetId = useId();

  useEffect(() => {
    toastStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      toastStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);

  return <ToastView sheetId={sheetId} />;
}

/** It sits at the top, clear of the keyboard and of each screen's main action. */
function ToastView({ sheetId }: { sheetId?: string }) {
  const toast = useStore(toastStore, (state) => state.sheetIds.at(-1) === sheetId && state.toast);
  const insets = useSafeAreaInsets();

  if (!toast) return null;
  const { icon: ToastIcon, color } = TOAST_KINDS[toast.kind];
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <View role="status" style={styles.toast}>
        <View>
          <ToastIcon size={iconSizes.md} color={color} weight="fill" />
        </View>
        <AppText variant="control" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...floatingShadow,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  message: { flexShrink: 1 },
});
