import { newTradesperson } from '../../support/people';
import { press, see, withControl } from '../controls';
import { openApp } from '../phone';
import { server } from '../server';
import { sizeOnPhone } from '../yoga';

test('a gap in the week is only as tall as its words, and takes an own job', async () => {
  const plumber = await newTradesperson(server);
  await plumber.post('/me/clients', { name: 'Mrs Patel' });
  openApp(plumber, '/bookings');
  expect((await withControl(/^Free/, 'button', sizeOnPhone)).height).toBe(44);
  for (const name of [/^Free/, 'Add a job', /^Mrs Patel/, /^Fix a leak/, /^Add for today/]) {
    await press(name);
  }
  await see('Your own client');
  expect((await plumber.get('/bookings?tab=upcoming')).items).toMatchObject([{ status: 'confirmed' }]);
});
