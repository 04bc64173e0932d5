import { newParties } from '../support/people';
import { enquiryTo } from '../support/quotes';
import { addPhoto, button, field, go, pick, press } from './controls';
import { expect, shown, test } from './fixtures';

test('messages arrive live, and a draft outlasts being offline, Back and a restart', async ({
  server,
  openApp,
}) => {
  const [customer, mason] = await newParties(server);
  const { id } = (await customer.post('/enquiries', enquiryTo([mason]))).jobs[0]!;
  const ask = (text: string) => mason.post(`/jobs/${id}/messages`, { text });
  const page = await openApp(customer, '/bookings');
  const draft = field(page, 'Write a message');

  await expect(button(page, /garden wall/)).toBeVisible();
  await ask('Can you send a picture?');
  await press(page, /garden wall.*1 new message/);
  await press(page, 'Messages, 1 unread');
  await expect(shown(page, 'Can you send a picture?')).toBeVisible();

  await test.step('what was sent while offline arrives afterwards', async () => {
    await draft.fill('Here it is.');
    await page.context().setOffline(true);
    await expect(button(page, 'Send')).toBeDisabled();
    await expect.poll(() => server.db.selectFrom('channels').select('sessionId').execute()).toEqual([]);
    await ask('And how long is it?');
    await page.context().setOffline(false);
    await expect(shown(page, 'And how long is it?')).toBeVisible();
  });

  await test.step('the draft is kept with its photo, and sent once through a lost reply', async () => {
    await press(page, 'Back');
    await press(page, 'Messages');
    await expect(draft).toHaveValue('Here it is.');
    await draft.clear();
    await addPhoto(page);
    await page.reload();
    await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press(page, 'Send');
    await expect(button(page, 'Remove photo 1')).toBeHidden();
    expect((await mason.get(`/jobs/${id}/messages`)).items).toHaveLength(3);
    await press(page, 'Photo 1 of 1');
    await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
    await press(page, 'Close');
  });

  await test.step('the job is reported, and its messages close when the other party leaves', async () => {
    await press(page, 'Open the job');
    await press(page, 'More options');
    await press(page, 'Report this job');
    await pick(page, 'radio', 'Spam');
    await press(page, 'Send report');
    await expect(shown(page, 'An operator will look into it.')).toBeVisible();
    await go(page, `/messages/${id}`);
    await expect(draft).toBeVisible();
    await mason.delete('/me');
    await expect(shown(page, 'Messages are closed for this job.')).toBeVisible();
  });
});
