import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phoneCalendar } from '../../../app/src/device/phone/calendar';
import { MONDAY_TEN, newBooking, newOwnJob, newParties, newTradesperson } from '../../support/people';
import { press, see, withControl } from '../controls';
import { isIos, nativeError } from '../native/stand-in';
import { calendar, linking, shareSheet, texts } from '../native/system-screens';
import { openApp } from '../phone';
import { server } from '../server';

const MAPS = isIos ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

test('a booking leads to the dialler, the maps and the calendar, and says so where there is none', async () => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, {
    status: 'confirmed',
    exactPosition: true,
    contactName: 'Mum',
    contactPhone: '+33 (0)6 39 98 00 07',
  });
  openApp(plumber, `/booking/${id}`);
  await press('Call Mum');
  await press('Directions');
  expect(linking.openURL.mock.calls).toEqual([['tel:+33639980007'], [`${MAPS}48.8566%2C2.3522`]]);

  linking.openURL.mockRejectedValue(nativeError('EUNSPECIFIED'));
  await press('Directions');
  await see('No app on this device can open that link.');

  calendar.createEventInCalendarAsync.mockRejectedValue(nativeError('ERR_UNEXPECTED'));
  await press('More options');
  await press('Add to calendar');
  await see(/^Your calendar could not be opened/);
  expect(calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Fix a leak · Camille Durand',
    // Both systems read only this form of a date, in UTC and with its milliseconds.
    startDate: MONDAY_TEN,
    endDate: '2027-01-11T10:00:00.000Z',
    location: '12 Rue Exemple, 75004 Paris',
    // Android drops the `url`.
    notes: expect.stringContaining(`/app/booking/${id}`),
    url: `${server.url}/app/booking/${id}`,
  });
});

test.each([
  ['16.7.2', isIos ? 1 : 0],
  ['17.0', 0],
])('the calendar’s permission is asked for only before iOS 17: %s', async (version, times) => {
  const system = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await phoneCalendar.offer({ title: 'Fix a leak' });
  system.mockRestore();
  expect(calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(times);
});

test('a text about a cancelled job opens one composer for two taps, or goes another way', async () => {
  const plumber = await newTradesperson(server);
  openApp(plumber, `/booking/${(await newOwnJob(plumber)).bookings[0].id}`);
  await press('More options');
  await press(/^Cancel/);
  await press('Yes, cancel it');
  const text = expect.stringMatching(/10:00 is cancelled\. Follow the job here: http/);

  let fail;
  texts.sendSMSAsync.mockReturnValue(new Promise((_resolve, reject) => (fail = reject)));
  await withControl('Text Mrs Patel', 'button', (button) => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(texts.sendSMSAsync.mock.calls).toEqual([[['+33639980042'], text, {}]]);

  fail(nativeError('ERR_UNEXPECTED'));
  await see(/^This device cannot send texts/);
  await press(/another way/);
  expect(shareSheet.show).toHaveBeenCalledWith(text);
});
