import { waitFor } from '@testing-library/react-native';
import { phoneShare } from '../../../app/src/device/phone/share';
import { newTradesperson } from '../../support/people';
import { press, see } from '../controls';
import { isIos } from '../native/stand-in';
import { clipboard, launch, linking, shareSheet } from '../native/system-screens';
import { openApp, startApp } from '../phone';
import { server } from '../server';

test('Business leads to the booking link, which is shared, copied and printed', async () => {
  const plumber = await newTradesperson(server);
  const { pageUrl } = await plumber.get('/me/profile');
  openApp(plumber, '/business');
  await see(/1 service/);
  await press(/^Your booking link/);
  await press('Share my link');
  expect(shareSheet.show).toHaveBeenCalledWith(
    `You can now see my free times and book me online: ${pageUrl}`,
  );
  await waitFor(async () => expect((await plumber.get('/me/profile')).linkShared).toBe(true));

  await press('Copy the link');
  await see('Copied, ready to paste');
  expect(clipboard.setStringAsync).toHaveBeenCalledWith(pageUrl, {});
  await press('Print cards');
  expect((await fetch(server.url + new URL(linking.openURL.mock.lastCall[0]).pathname)).status).toBe(200);
});

test('only iOS tells that the share sheet was cancelled', async () => {
  shareSheet.show.mockResolvedValue(false);
  expect(await phoneShare({ text: 'Hello' })).toBe(isIos ? 'cancelled' : 'shared');
});

test('a public page’s link opens the profile, which the share sheet passes on', async () => {
  launch.url = (await (await newTradesperson(server)).get('/me/profile')).pageUrl;
  startApp();
  await see('Leaks, boilers and bathrooms.');
  await press('Share');
  expect(shareSheet.show).toHaveBeenCalledWith(launch.url);
});

test('a time on that page opens the calendar with it chosen', async () => {
  const { id, serviceId } = await newTradesperson(server);
  launch.url = `${server.url}/app/book/${id}?serviceId=${serviceId}&start=2027-01-11T09%3A00%3A00.000Z`;
  startApp();
  await see(/11 Jan.*10:00/);
});
