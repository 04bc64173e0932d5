import { SECOND } from '@tradesman/contract/rules/durations';
import * as Location from 'expo-location';
import type { Locator } from '../location';

// The library sets no limit, and indoors a fix may never come.
const FIX_LIMIT = 20 * SECOND;

export const phoneLocation: Locator = {
  async locate() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      const { coords } = await Promise.race([
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        new Promise<never>((_resolve, reject) => setTimeout(reject, FIX_LIMIT)),
      ]);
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
