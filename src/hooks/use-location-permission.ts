import { useState } from 'react';

import { useForegroundEffect } from './use-foreground-effect';
import { useServices } from './use-services';

/** Reads the permission on each return to the foreground. True until the system says otherwise. */
export function useHasLocationPermission(): boolean {
  const { location } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  useForegroundEffect(() => void location.hasPermission().then(setHasPermission));
  return hasPermission;
}
