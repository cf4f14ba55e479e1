import NetInfo from '@react-native-community/netinfo';

import { apiUrl } from '../device/environment';

/** `unreachable`: the phone has a network, and our backend does not answer on it. */
export type Connection = 'online' | 'offline' | 'unreachable';

/** Reports whether our backend can be reached. NetInfo would otherwise probe Google. */
export function watchConnection(onChange: (connection: Connection) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl()}/ping`,
    // Only our own probe proves `online`: NetInfo also passes on Android's verdict on the internet at large.
    async reachabilityTest({ status }) {
      // A Wi-Fi sign-in page answers 200.
      const answered = status === 204;
      if (answered) onChange('online');
      return answered;
    },
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onChange('offline');
    else if (isInternetReachable === false) onChange('unreachable');
  });
}
