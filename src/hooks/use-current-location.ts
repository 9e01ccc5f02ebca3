import { useState } from 'react';

import { enableCurrentLocation, type LocationFailure } from '@/services/location/location.service';
import { reportSaveFailure } from '@/stores/toast-store';

import { useServices } from './use-services';

export type SaveFailure = LocationFailure | 'limitReached';

interface CurrentLocationHandlers {
  onSaved?: () => void;
  onFailure: (failure: SaveFailure) => void;
}

/** Returns the action behind "Use my location". */
export function useCurrentLocation({ onSaved, onFailure }: CurrentLocationHandlers): {
  isLocating: boolean;
  locate: () => void;
} {
  const services = useServices();
  const [isLocating, setIsLocating] = useState(false);

  function locate(): void {
    setIsLocating(true);
    enableCurrentLocation(services)
      .then((outcome) => (outcome === 'saved' ? onSaved?.() : onFailure(outcome)))
      .catch(reportSaveFailure)
      .finally(() => setIsLocating(false));
  }

  return { isLocating, locate };
}
