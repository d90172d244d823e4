import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/map/viewport';

/** Returns a view's last visible size, which is the window's until its first layout. */
export function useMeasuredSize(): { size: Size; onLayout(event: LayoutChangeEvent): void } {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== size.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return { size, onLayout };
}
