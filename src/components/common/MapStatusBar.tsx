import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Darkens the status bar's icons while a screen with the bright map behind them is focused. */
export function MapStatusBar() {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}
