import { AxiosError } from 'axios';

import { apiClient } from '@/services/api/api-client';
import type { NetworkStatus } from '@/services/network/network-status';

import { useDevStore } from '../dev-store';

// As in airplane mode, no request leaves the app while it is offline.
apiClient.interceptors.request.use((config) => {
  if (useDevStore.getState().isOffline) {
    throw new AxiosError('isOffline is true', AxiosError.ERR_NETWORK, config);
  }
  return config;
});

export const fakeNetwork: NetworkStatus = {
  isOnline: () => Promise.resolve(!useDevStore.getState().isOffline),

  subscribe(listener) {
    listener(!useDevStore.getState().isOffline);
    return useDevStore.subscribe((state) => listener(!state.isOffline));
  },
};
