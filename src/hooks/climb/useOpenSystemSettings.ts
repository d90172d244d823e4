import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../lib/toast/showToast';
import type { SystemSettingsScreen } from '../../services/systemSettings';
import { useRuntime } from '../useRuntime';

export function useOpenSystemSettings(): (screen: SystemSettingsScreen) => void {
  const { systemSettings } = useRuntime().services;
  return useMutation({
    mutationFn: (screen: SystemSettingsScreen) => systemSettings.open(screen),
    onError: showErrorToast,
  }).mutate;
}
