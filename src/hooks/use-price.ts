import { useCallback, useEffect, useState } from 'react';

import { fetchPrice } from '@/services/billing/entitlement.service';
import { useIsOnline } from '@/stores/device-store';

import { useServices } from './use-services';

interface PriceState {
  /** Null while loading, or when the store is unreachable. */
  price: string | null;
  isUnreachable: boolean;
}

const LOADING: PriceState = { price: null, isUnreachable: false };

export function usePrice(): PriceState & { retry: () => void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState(LOADING);

  const loadPrice = useCallback(() => {
    fetchPrice(services).then(
      (price) => setState({ price, isUnreachable: false }),
      // An earlier request can time out after a later one has succeeded.
      () => setState(({ price }) => ({ price, isUnreachable: price === null })),
    );
  }, [services]);

  // `isOnline` repeats the request on reconnection.
  useEffect(loadPrice, [loadPrice, isOnline]);

  function retry(): void {
    setState(LOADING);
    loadPrice();
  }

  return { ...state, retry };
}
