import { waitFor } from '@testing-library/react-native';
import { phoneLocation } from '../../../app/src/device/phone/location';
import { newCustomer, PARIS } from '../../support/people';
import { press, type } from '../controls';
import { location, whereabouts } from '../native/location';
import { isIos } from '../native/stand-in';
import { openApp } from '../phone';
import { server } from '../server';

const DOOR = { lat: 48.8601, lon: 2.3611 };

test.each([
  ['the door', { streetNumber: '7', street: 'Rue de l’Évêché' }, true],
  ['another door', { streetNumber: '75', street: 'Rue de l’Évêché' }, false],
  ['the street', { street: 'Rue de l’Évêché' }, false],
  ['the town’s centre', { streetNumber: '7', street: 'Place de la Mairie' }, false],
])('an answer at %s is exact only if it is what was typed', async (_where, there, exactPosition) => {
  Object.assign(whereabouts, { isAllowed: true, found: [{ ...DOOR, ...there }] });
  expect(await phoneLocation.geocode("7, rue de l'eveche, 75004 Paris")).toEqual({ ...DOOR, exactPosition });
});

test('Android’s needs the location permission, which is not asked for just for that', async () => {
  whereabouts.found = [DOOR];
  expect(!!(await phoneLocation.geocode('Paris'))).toBe(isIos);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a geocoder or a fix that never answers is given up on', async () => {
  jest.useFakeTimers();
  location.geocodeAsync.mockReturnValue(new Promise(() => {}));
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const answers = Promise.all([phoneLocation.geocode('Paris'), phoneLocation.locate()]);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await answers).toEqual([undefined, 'unavailable']);
});

test('an approximate location is not taken for the door', async () => {
  const coords = { latitude: PARIS.lat, longitude: PARIS.lon, accuracy: 2000 };
  location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
  expect(await phoneLocation.locate()).toEqual({ ...PARIS, exactPosition: false });
  expect(await phoneLocation.locate()).toEqual({ ...PARIS, exactPosition: true });
});

test('a street that the server lacks is saved at the door that the phone finds', async () => {
  Object.assign(whereabouts, {
    isAllowed: true,
    found: [{ ...DOOR, streetNumber: '7', street: 'Impasse Zola' }],
  });
  const customer = await newCustomer(server);
  openApp(customer, '/account/address');
  await press(/Choose an address/);
  await type('Search for an address', '7 impasse Zola, Paris');
  await press(/^Use the address as I typed it/);
  await press('Use this address');
  await press('Save');
  await waitFor(async () =>
    expect((await customer.get('/me/addresses')).items).toMatchObject([{ ...DOOR, exactPosition: true }]),
  );
});
