import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the map from a screen that a link opened directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
