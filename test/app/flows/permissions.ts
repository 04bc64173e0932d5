import { AndroidImportance } from 'expo-notifications';
import { phoneAlerts } from '../../../app/src/device/phone/alerts';
import { newCustomer } from '../../support/people';
import { press, see } from '../controls';
import { alerts } from '../native/alerts';
import { location, whereabouts } from '../native/location';
import { isIos, nativeError, permission } from '../native/stand-in';
import { linking, photoPicker } from '../native/system-screens';
import { LOCALE, openApp } from '../phone';
import { server } from '../server';

test('alerts can be asked for, though Android calls them denied beforehand and needs a channel first', async () => {
  alerts.permission = permission(isIos ? 'undetermined' : 'denied', true);
  expect(await phoneAlerts.permission()).toBe('askable');
  await phoneAlerts.askPermission();
  expect(await phoneAlerts.permission()).toBe('granted');
});

test('alerts are refused when the app’s switch is off in the settings, or on Android its channel’s', async () => {
  alerts.permission = isIos ? permission('denied') : { ...permission('granted'), status: 'denied' };
  expect(await phoneAlerts.permission()).toBe('refused');

  alerts.permission = permission('granted');
  alerts.channel = { importance: AndroidImportance.NONE };
  expect(await phoneAlerts.permission()).toBe(isIos ? 'granted' : 'refused');
});

test('the picker waits in French, and a refused permission leads to the settings', async () => {
  openApp(await newCustomer(server), '/account/profile', { locale: { ...LOCALE, languageTags: ['fr-FR'] } });
  photoPicker.openPicker.mockRejectedValueOnce(nativeError('E_NO_LIBRARY_PERMISSION'));
  await press('Ajouter une photo de profil');
  await press('Choisir parmi vos photos');
  await press('Réglages');
  expect(photoPicker.openPicker.mock.lastCall).toMatchObject([{ loadingLabelText: 'Préparation…' }]);
  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

test('refused alerts and a refused location lead to the settings, and the location is asked for only when chosen', async () => {
  alerts.permission = permission('denied');
  whereabouts.userAllows = false;
  openApp(await newCustomer(server), '/inbox');
  await press('Open Settings');
  await press('Account', 'tab');
  await see('Sign out');
  await press('Open Settings');

  await press('Search', 'tab');
  await press('Choose a location');
  await see('Use my location');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Use my location');
  await press('Open Settings');
  expect(linking.openSettings).toHaveBeenCalledTimes(3);

  whereabouts.userAllows = true;
  await press('Use my location');
  await see(/12 Rue Exemple/);
});
