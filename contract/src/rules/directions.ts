import type { Booking } from '../api/bookings';

// Each opens the phone's own map app if it is installed, and a web page if not.
const DIRECTIONS_TO = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** A position that is not exact may be the town's centre, so the map app is then given the address to find. */
export function directionsUrl(
  { addressLine, lat, lon, exactPosition }: Pick<Booking, 'addressLine' | 'lat' | 'lon' | 'exactPosition'>,
  maps: keyof typeof DIRECTIONS_TO,
): string {
  const destination = exactPosition || !addressLine ? `${lat},${lon}` : addressLine;
  return DIRECTIONS_TO[maps] + encodeURIComponent(destination);
}
