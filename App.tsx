import './global.css';
import '@/zod-settings';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from '@/navigation/AppNavigation';
import { loadApp, startSpeech, startSync } from '@/startup';
import { warmUpPosition } from '@/stores/position';

export function App(): ReactElement {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    const stopSpeech = startSpeech();
    // A transition pauses for events, so a fix that comes meanwhile is in Home's first drawing.
    void loadApp().then(() => startTransition(() => setLoaded(true)));
    return stopSpeech;
  }, []);
  // GPS warms up while storage is read. Home then starts a watch of its own.
  useEffect(() => (loaded ? startSync() : warmUpPosition()), [loaded]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      {loaded && <AppNavigation />}
    </SafeAreaProvider>
  );
}
