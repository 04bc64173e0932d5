import { screen } from '@testing-library/react-native';
import { minutesAfterNoon, newOnCall, offerToCome, ON_CALL_PHONE } from '../../support/on-call';
import { newCustomer } from '../../support/people';
import { chooseRueExemple, press, see, type } from '../controls';
import { nativeError } from '../native/stand-in';
import { linking } from '../native/system-screens';
import { openApp } from '../phone';
import { server } from '../server';

test('a customer calls for help, rings whoever offers, and accepts', async () => {
  const plumber = await newOnCall(server);
  openApp(await newCustomer(server), '/help');
  await press(/^Job address/);
  await chooseRueExemple();

  await type('What has happened?', 'I can smell gas.');
  // As iOS answers when the user cancels its question about the call.
  linking.openURL.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
  await press(/^Call \d/);
  await see(/^\d[\d ]{2,}$/);
  expect(screen.queryByText(/^No app on this device/)).toBeNull();

  await type('What has happened?', 'A pipe has burst under the sink.');
  await see('Marais Plumbing');
  await press('Ask for help');
  await see('Waiting for answers');
  await offerToCome(plumber, (await plumber.get('/jobs')).items[0], minutesAfterNoon(30));
  await see('12:30');
  await press('Call Marais Plumbing');
  expect(linking.openURL).toHaveBeenLastCalledWith(`tel:${ON_CALL_PHONE}`);
  await press('Accept Marais Plumbing');
  await press('Yes, come now');
  await see('Confirmed');
});
