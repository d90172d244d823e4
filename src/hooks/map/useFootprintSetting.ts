import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../../lib/toast/showToast';

const STORAGE_KEY = 'showsFootprints';

/** Returns whether the footprint overlay is on, and its setter. It is on until switched off. */
export function useFootprintSetting(): [boolean, (isOn: boolean) => void] {
  const queryClient = useQueryClient();
  const { data: isOn = false } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) !== 'false',
    staleTime: Infinity,
  });

  function setIsOn(newValue: boolean): void {
    queryClient.setQueryData([STORAGE_KEY], newValue);
    AsyncStorage.setItem(STORAGE_KEY, String(newValue)).catch(showErrorToast);
  }

  return [isOn, setIsOn];
}
