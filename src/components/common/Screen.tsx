import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is a list or a map that scrolls by itself. */
  isScrollable?: boolean;
  /** Omits the header and the top inset, for content that starts under the status bar. */
  isFullBleed?: boolean;
  /** Overrides the page margin and the gap between children. */
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  onScroll?(offsetY: number): void;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  isFullBleed = false,
  contentStyle,
  scrollRef,
  onScroll,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab screen.
  const safeAreaPadding = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: headerProps.kind === 'tab' ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!isFullBleed && <ScreenHeader {...headerProps} />}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
});
