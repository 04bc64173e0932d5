import { PARIS } from '../../support/people';
import { expoModule, isIos, nativeError, permission, renewed } from './stand-in';

export const whereabouts = renewed(() => ({
  userAllows: true,
  isAllowed: false,
  /** What the geocoder answers to any text. */
  found: [] as { lat: number; lon: number; street?: string; streetNumber?: string }[],
}));

async function geocoded() {
  if (!isIos && !whereabouts.isAllowed) throw nativeError('ERR_LOCATION_UNAUTHORIZED');
  return whereabouts.found;
}

export const location = expoModule('ExpoLocation', () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => {
    whereabouts.isAllowed = whereabouts.userAllows;
    return permission(whereabouts.isAllowed ? 'granted' : 'denied');
  }),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: PARIS.lat, longitude: PARIS.lon, accuracy: 12 },
  })),
  geocodeAsync: jest.fn(async () =>
    (await geocoded()).map(({ lat, lon }) => ({ latitude: lat, longitude: lon, altitude: 0, accuracy: 0 })),
  ),
  reverseGeocodeAsync: async () =>
    (await geocoded()).map(({ street = null, streetNumber = null }) => ({ street, streetNumber })),
}));
