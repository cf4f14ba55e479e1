import regular from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf';
import bold from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** A phone must have its fonts before it draws text. A browser swaps them in, so launch does not wait. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    'Atkinson-Regular': { uri: regular, display: FontDisplay.SWAP },
    'Atkinson-Bold': { uri: bold, display: FontDisplay.SWAP },
    // The system font stands in if one fails.
  }).catch(() => {});
  if (Platform.OS !== 'web') await loading;
}
