import * as Location from 'expo-location';
import type { Locator } from '../location';

export const phoneLocation: Locator = {
  async locate() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      return { lat: coords.latitude, lon: coords.longitude };
    } catch {
      return 'unavailable';
    }
  },
  async geocode(address) {
    // Android refuses without the location permission, which we do not ask for just for this.
    const [found] = await Location.geocodeAsync(address).catch(() => []);
    return found && { lat: found.latitude, lon: found.longitude };
  },
};
