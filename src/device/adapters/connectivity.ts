import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../Device';

function reachesInternet(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export const connectivity: Connectivity = {
  isOnline: async () => reachesInternet(await getNetworkStateAsync()),
  onChange(listener) {
    let wasOnline: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isOnline = reachesInternet(state);
      // Android also reports each change of signal strength.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
