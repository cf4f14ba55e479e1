import './global.css';
import '@/zod-settings';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from '@/navigation/AppNavigation';
import { finishLaunch, loadForHome, startSpeech } from '@/startup';
import { warmUpPosition } from '@/stores/position';

// GPS warms up while storage is read. Home then starts a watch of its own.
const endWarmUp = warmUpPosition();

function AfterHomeIsDrawn(): null {
  const drawn = useDeferredValue(true, false);
  useEffect(() => {
    if (!drawn) return;
    endWarmUp();
    return finishLaunch();
  }, [drawn]);
  return null;
}

export function App(): ReactElement {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    const stopSpeech = startSpeech();
    // A transition pauses for events, so a fix that comes meanwhile is in Home's first drawing.
    loadForHome().then(() => startTransition(() => setLoaded(true)));
    return stopSpeech;
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      {loaded && <AppNavigation />}
      {loaded && <AfterHomeIsDrawn />}
    </SafeAreaProvider>
  );
}
