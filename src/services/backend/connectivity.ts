import NetInfo from '@react-native-community/netinfo';

import { apiUrl } from '../device/environment';

/** Reports whether our backend can be reached. NetInfo would otherwise probe Google. */
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl()}/ping`,
    // A Wi-Fi sign-in page answers 200.
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that the probe has not answered yet.
    if (isConnected === false) onChange(false);
    else if (isInternetReachable !== null) onChange(isInternetReachable);
  });
}
