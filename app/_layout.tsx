import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '../src/components/common/ToastHost';
import { colors } from '../src/constants/theme';
import { useNotificationTaps } from '../src/hooks/useNotificationTaps';

export { ScreenErrorBoundary as ErrorBoundary } from '../src/components/common/ScreenErrorBoundary';

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

export default function RootLayout() {
  useNotificationTaps();
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
