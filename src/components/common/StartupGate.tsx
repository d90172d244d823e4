import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runInBackground } from '../../lib/runtime/runInBackground';
import { FailureScreen } from './FailureScreen';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

runInBackground('Holding the splash screen', preventAutoHideAsync());

interface StartupGateProps {
  startup: Promise<void>;
  children: ReactNode;
}

/** Keeps the splash screen up until the stored state and the fonts have loaded. */
export function StartupGate({ startup, children }: StartupGateProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'starting' | 'started' | 'failed'>('starting');
  // The system font stands in when Inter fails to load, which must not keep a climber off the map.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSettled = status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startup.then(
      () => setStatus('started'),
      () => setStatus('failed'),
    );
  }, [startup]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (status === 'started') return children;
  return (
    <FailureScreen
      title={t('common.failure.startupTitle')}
      message={t('common.failure.startupMessage')}
    />
  );
}
