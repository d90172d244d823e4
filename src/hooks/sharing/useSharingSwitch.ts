import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '../../lib/toast/showToast';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useRuntime } from '../useRuntime';

/** Turning on asks for sign-in and consent: pass `consentSheetProps` to a SharingConsentSheet. */
export function useSharingSwitch() {
  const { sharing } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const switchChange = useMutation({
    mutationFn: sharing.setEnabled,
    onError: showErrorToast,
    onSettled: () => setIsConsentOpen(false),
  });

  return {
    requestTurnOn: () => requireSignIn(() => setIsConsentOpen(true)),
    turnOff: () => switchChange.mutate(false),
    consentSheetProps: {
      isOpen: isConsentOpen,
      onConfirm: () => switchChange.mutate(true),
      onClose: () => setIsConsentOpen(false),
    },
  };
}
