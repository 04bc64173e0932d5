import { SECOND } from '@tradesman/contract/rules/durations';
import * as Location from 'expo-location';
import { fold } from '../../text/fold';
import { fromCoordinates, type Locator } from '../location';

// The library sets no limits. Indoors a fix may never come, and on a poor connection a geocoder's answer.
const FIX_LIMIT = 20 * SECOND;
const GEOCODER_LIMIT = 5 * SECOND;

export const phoneLocation: Locator = {
  async locate() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      const { coords } = await within(
        FIX_LIMIT,
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      );
      return fromCoordinates(coords);
    } catch {
      return 'unavailable';
    }
  },
  async geocode(address) {
    // Android refuses without the location permission, which we do not ask for just for this.
    const [found] = await within(GEOCODER_LIMIT, Location.geocodeAsync(address)).catch(() => []);
    if (!found) return undefined;
    // An unknown house is answered with its street or town, and nothing says so. So we ask what stands there.
    const { latitude, longitude } = found;
    const standing = Location.reverseGeocodeAsync({ latitude, longitude });
    const [there] = await within(GEOCODER_LIMIT, standing).catch(() => []);
    return { lat: latitude, lon: longitude, exactPosition: !!there && isNamedIn(address, there) };
  },
};

function within<Result>(limit: number, pending: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, limit);
    void pending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function isNamedIn(address: string, { street, streetNumber }: Location.LocationGeocodedAddress): boolean {
  if (!street || !streetNumber) return false;
  const words = address.split(/[\s,]+/).map(fold);
  return words.includes(fold(streetNumber)) && words.join('').includes(fold(street));
}
