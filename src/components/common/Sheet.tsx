import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { SheetToastHost } from './ToastHost';

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose(): void;
  title: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself; the sheet is then full height. */
  isScrollable?: boolean;
  /** iOS only: the sheet has left the screen, so another modal can be presented. */
  onDismiss?(): void;
}

/** A modal bottom sheet. iOS shows a second sheet only when it is rendered inside the first. */
export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isScrollable = true,
  onDismiss,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[
            styles.backdrop,
            isScrollable && styles.fill,
            { minHeight: insets.top + spacing.xl },
          ]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={XIcon} label={t('common.close')} tone="secondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.content]}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              {footer}
              <DoubleTapGuard />
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <SheetToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    marginHorizontal: -1,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
