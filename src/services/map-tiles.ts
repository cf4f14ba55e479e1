import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android crashes when it mounts a map with no Google key. iOS uses Apple Maps, which needs none. */
export const hasMapTiles = (): boolean =>
  Platform.OS === 'ios' || (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasMapsKey === true);
