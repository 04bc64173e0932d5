import { newParties } from '../support/people';
import { enquiryTo } from '../support/quotes';
import { addPhoto, button, field, pick, press } from './controls';
import { expect, shown, test } from './fixtures';

test('a question on an enquiry is answered with a photo, through a restart and a lost reply', async ({
  server,
  openApp,
}) => {
  const [customer, mason] = await newParties(server);
  const { id } = (await customer.post('/enquiries', enquiryTo([mason]))).jobs[0]!;
  const [home, van] = await Promise.all([openApp(customer, '/bookings'), openApp(mason, `/messages/${id}`)]);

  await field(van, 'Write a message').fill('Can you send a picture?');
  await press(van, 'Send');
  await press(home, /garden wall.*1 new message/);
  await press(home, 'Messages, 1 unread');
  await expect(shown(home, 'Can you send a picture?')).toBeVisible();

  await addPhoto(home);
  await home.reload();
  await home.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(home, 'Send');
  await expect(button(home, 'Remove photo 1')).toBeHidden();
  expect((await mason.get(`/jobs/${id}/messages`)).items).toHaveLength(2);

  await press(van, 'Photo 1 of 1');
  await expect(van.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await press(van, 'Close');
  await press(van, 'Open the job');
  await press(van, 'More options');
  await press(van, 'Report this job');
  await pick(van, 'radio', 'Spam');
  await press(van, 'Send report');
  await expect(shown(van, 'An operator will look into it.')).toBeVisible();
});
