import { MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { fromCoordinates, type Locator } from '../location';

export const browserLocation: Locator = {
  locate: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve(fromCoordinates(coords)),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { enableHighAccuracy: true, timeout: 15 * SECOND, maximumAge: MINUTE },
      );
    }),
  // Browsers have no geocoder.
  geocode: async () => undefined,
};
