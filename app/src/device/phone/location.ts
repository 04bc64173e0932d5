import { SECOND } from '@tradesman/contract/rules/durations';
import * as Location from 'expo-location';
import { fold } from '../../text/fold';
import { fromCoordinates, type Locator } from '../location';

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
      return fromCoordinates(coords);
    } catch {
      return 'unavailable';
    }
  },
  async geocode(address) {
    // Android refuses without the location permission, which we do not ask for just for this.
    const [found] = await Location.geocodeAsync(address).catch(() => []);
    if (!found) return undefined;
    // An unknown house is answered with its street or town, and nothing says so. So we ask what stands there.
    const { latitude, longitude } = found;
    const [there] = await Location.reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
    return { lat: latitude, lon: longitude, exactPosition: !!there && isNamedIn(address, there) };
  },
};

function isNamedIn(address: string, { street, streetNumber }: Location.LocationGeocodedAddress): boolean {
  if (!street || !streetNumber) return false;
  const words = address.split(/[\s,]+/).map(fold);
  return words.includes(fold(streetNumber)) && words.join('').includes(fold(street));
}
