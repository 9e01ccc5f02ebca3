import type { LocationLabel, LocationProvider } from '@/services/location/location-provider';
import type { Coordinates } from '@/services/places/place';

import { useDevStore, type LocationScript } from '../dev-store';

interface Fix {
  coordinates: Coordinates;
  label: LocationLabel | null;
}

const FIXES: Partial<Record<LocationScript, Fix>> = {
  seoul: {
    coordinates: { latitude: 37.566, longitude: 126.9784 },
    label: { name: 'Seoul', admin1: 'Seoul', countryCode: 'KR' },
  },
  berlin: {
    coordinates: { latitude: 52.5244, longitude: 13.4105 },
    label: { name: 'Berlin', admin1: 'Berlin', countryCode: 'DE' },
  },
  unlabelled: { coordinates: { latitude: 46.55, longitude: 8.56 }, label: null },
};

function getScript(): LocationScript {
  return useDevStore.getState().locationScript;
}

function getPermission(): 'granted' | 'denied' | 'blocked' {
  const script = getScript();
  return script === 'denied' || script === 'blocked' ? script : 'granted';
}

export const fakeLocation: LocationProvider = {
  requestPermission: () => Promise.resolve(getPermission()),
  hasPermission: () => Promise.resolve(getPermission() === 'granted'),
  isServiceEnabled: () => Promise.resolve(getScript() !== 'servicesOff'),
  getCoordinates: () =>
    new Promise((resolve) => {
      const fix = FIXES[getScript()];
      if (fix) resolve(fix.coordinates);
    }),
  getLabel: () => Promise.resolve(FIXES[getScript()]?.label ?? null),
};
