import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Covers its parent for a moment after mounting. A sheet's confirm button can appear under the
 * button that opened it, where the second half of a double tap would press it unread.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  // A view that draws nothing is otherwise left out of the native tree, and takes no touches.
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
