import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/network/network-status';

// The default reachability probe calls a third-party host, and only `isConnected` is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: NetworkStatus = {
  // `refresh` asks the system again; `fetch` can return the state from before a suspension.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
