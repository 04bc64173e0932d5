import { newInvoice, saveBusiness } from '../support/invoices';
import { mailedLink } from '../support/mail';
import { newOwnJob, newTradesperson } from '../support/people';
import { quoteOf, THREE_DAYS } from '../support/quotes';
import { expect, expectAccessible, test } from './fixtures';

test('the server’s own pages are accessible in both themes, and fit 320 points', async ({ server, page }) => {
  const pro = await newTradesperson(server);
  const job = await newOwnJob(pro);
  await saveBusiness(pro);
  await newInvoice(pro, job.id);
  const quote = await pro.post(`/jobs/${job.id}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  const { url } = await pro.post(`/jobs/${job.id}/link`);
  const { pageUrl } = await pro.get('/me/profile');
  const pages = {
    [url]: 'Scan with your banking app',
    [`${url}/quotes/${quote.id}/accept`]: 'Yes, accept',
    [`${url}/quotes/${quote.id}/decline`]: 'Yes, decline',
    [`${url}/quotes/${quote.id}/other-dates`]: 'other dates',
    [`${server.url}/j/${'0'.repeat(32)}`]: 'This link no longer works',
    [pageUrl.replace('/p/', '/cards/')]: 'Print',
    [await mailedLink(server, pro.email, '/not-me/')]: 'This is not me',
    [`${server.url}/p/nobody`]: 'no longer available',
    [`${server.url}/app/missing.html`]: 'could not find',
  };

  await page.setViewportSize({ width: 320, height: 640 });
  for (const [address, text] of Object.entries(pages)) {
    await test.step(text, async () => {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto(address);
      await expect(page.locator('body')).toContainText(text);
      await expect(page.getByRole('heading').first()).toBeVisible();
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      await expectAccessible(page);
      await page.emulateMedia({ colorScheme: 'dark' });
      await expectAccessible(page, 'color-contrast');
    });
  }
});
