import { createElement, useEffect, useRef } from 'react';

/** Unlike the Jest preset's Modal, it calls `onDismiss` after closing, as iOS does. */
export function FakeModal({ visible = true, ...props }) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible) props.onDismiss?.();
    wasVisible.current = visible;
  });

  return visible ? createElement('Modal', props) : null;
}
