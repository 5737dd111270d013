import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { fontFiles } from '../theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the logbook are open. A failure is thrown. */
export function useAppReady(): boolean {
  const { ready } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [opened, setOpened] = useState<{ error?: unknown } | null>(null);
  const isReady = opened !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    ready.then(
      () => setOpened({}),
      (error: unknown) => {
        SplashScreen.hide();
        setOpened({ error });
      },
    );
  }, [ready]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (opened?.error) throw opened.error;
  return isReady;
}
