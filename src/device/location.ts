import * as Location from 'expo-location';

import type { LocationProvider } from '@/services/location/location-provider';

export const deviceLocation: LocationProvider = {
  async requestPermission() {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,

  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  async getCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },

  async getLabel({ latitude, longitude }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude, longitude });
    const name = address?.city ?? address?.district ?? address?.subregion ?? address?.region;
    if (!address || !name) return null;
    return { name, admin1: address.region, countryCode: address.isoCountryCode };
  },
};
