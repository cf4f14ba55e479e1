import './global.css';
import '@/zod-settings';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from '@/navigation/AppNavigation';
import { keepInSync, loadStoredData, startSpeech } from '@/stores/startup';

export function App(): ReactElement {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    const stopSpeech = startSpeech();
    loadStoredData().then(() => setLoaded(true));
    return stopSpeech;
  }, []);
  useEffect(() => (loaded ? keepInSync() : undefined), [loaded]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      {loaded && <AppNavigation />}
    </SafeAreaProvider>
  );
}
