import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '../network';

export const phoneNetwork: Network = {
  watch(listener) {
    let watching = true;
    const report = (state: NetworkState): unknown => watching && listener(state.isConnected !== false);
    const check = (): unknown => getNetworkStateAsync().then(report, () => report({}));
    // A suspended app hears of no change, so it looks again on its return.
    const subscriptions = [addNetworkStateListener(report), AppState.addEventListener('change', check)];
    check();
    return () => {
      watching = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
