import { DAY } from '@tradesman/contract/rules/durations';
import { unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { findInDatabase } from '../support/dump';
import { credit, newInvoice, newInvoicedJob, pay, saveBusiness } from '../support/invoices';
import { confirmEmail, mailTo } from '../support/mail';
import { linkOf, openPage } from '../support/open-page';
import { fetchPdf, invoicePdf, quotePdf, readPdf } from '../support/pdf';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newCustomer,
  newOwnJob,
  newTradesperson,
  visitAt,
} from '../support/people';
import { quoteOf } from '../support/quotes';
import { mailerFor, startSmtpInbox } from '../support/smtp-inbox';
import { useServer } from './use-server';

const server = useServer();

const statusOf = async (url) => (await openPage(url)).status;

describe('a link', () => {
  test('to an own job shows its invoices and how to pay, with PDFs that leave the street out', async () => {
    const pro = await newTradesperson(server);
    await saveBusiness(pro, { paymentUrl: 'https://pay.example.com/m', paymentNote: '<b>Cash</b>' });
    const job = await newOwnJob(pro, { addressLine: '4 Model Lane, Leeds' });
    await pro.post(`/jobs/${job.id}/quotes`, quoteOf(120));
    const invoice = await newInvoice(pro, job.id);
    const url = await linkOf(pro, job.id);

    const { text, source } = await openPage(url);
    expect(text).toMatch(
      /Invoice INV-1 To pay €120.00 .* Pay online at pay.example.com .* FR14 2004 .* Scan with/,
    );
    expect(source).not.toMatch(/<script|<b>Cash|Model Lane/);
    expect((await invoicePdf(pro, invoice)).text).toContain('4 Model Lane');
    const paths = source.match(/\/j\/[^"]+\/pdf/g);
    expect(paths).toHaveLength(2);
    for (const path of paths) {
      const pdf = await fetchPdf(server.anonymous, path);
      expect(pdf.text).toMatch(/For Mrs Patel Issued .* €120.00/);
      expect(Object.fromEntries(pdf.headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-robots-tag': 'noindex',
        'referrer-policy': 'no-referrer',
      });
    }

    await pay(pro, invoice, 120);
    const paid = await openPage(url, 'fr');
    expect(paid.text).toContain('Facture INV-1 Réglée 120,00 € 7 janv. 2027 Télécharger le PDF');
    await pro.post(`/jobs/${job.id}/link`);
    expect(await openPage(server.url + paths[0])).toMatchObject({
      status: 404,
      text: expect.stringContaining('no longer works'),
    });
  });

  test('gives no paper of a customer’s job, or of another job', async () => {
    const { customer, pro, jobId, invoice } = await newInvoicedJob(server);
    const quote = await pro.post(`/jobs/${jobId}/quotes`, quoteOf(50));
    const own = await newOwnJob(pro, { visits: [visitAt('2027-01-20T09:00:00Z')] });
    const other = await newOwnJob(pro, { clientId: own.clientId, visits: [visitAt('2027-01-19T09:00:00Z')] });
    const earlier = await newInvoice(pro, other.id);

    for (const url of [await linkOf(customer, jobId), await linkOf(pro, jobId), await linkOf(pro, own.id)]) {
      expect(await openPage(url)).toMatchObject({ status: 200, text: expect.not.stringMatching(/€|PDF/) });
      for (const paper of [`invoices/${invoice.id}`, `invoices/${earlier.id}`, `quotes/${quote.id}`])
        expect(await statusOf(`${url}/${paper}/pdf`)).toBe(404);
    }
  });
});

test('the archive holds each of one’s own PDFs, under a name of its own', async () => {
  const { customer, pro, invoice } = await newInvoicedJob(server);
  await credit(pro, invoice);
  const namesake = await newTradesperson(server);
  const archiveOf = async (person) => unzipSync(await person.get('/me/invoices.zip'));
  expect(await archiveOf(namesake)).toEqual({});
  await newInvoice(namesake, (await newBooking(customer, namesake, { status: 'confirmed' })).jobId);

  const files = await archiveOf(customer);
  const names = ['Invoice-INV-1-Marais-Plumbing.pdf', 'Credit-note-CN-1-Marais-Plumbing.pdf'];
  expect(Object.keys(files)).toEqual([...names, 'Invoice-INV-1-Marais-Plumbing_2.pdf']);
  expect((await invoicePdf(pro, invoice)).bytes.equals(files[names[0]])).toBe(true);
  expect(Object.keys(await archiveOf(pro))).toEqual(names);
});

describe('a deletion', () => {
  const noticesTo = async ({ email }) =>
    (await mailTo(server, email)).filter(({ subject }) => subject.includes('deleted'));

  test('mails the invoices over SMTP to a confirmed address, and only the date to any other', async () => {
    const inbox = await startSmtpInbox();
    onTestFinished(inbox.stop);
    const { customer, pro, invoice } = await newInvoicedJob(server);
    const [unconfirmed, uninvoiced] = await Promise.all([newCustomer(server), newCustomer(server)]);
    await newInvoice(pro, (await newBooking(unconfirmed, pro, { status: 'completed' })).jobId);
    await newBooking(uninvoiced, pro, { status: 'completed' });
    await confirmEmail(server, customer);
    await customer.patch('/me', { notificationsOn: false });
    const overSmtp = vi
      .spyOn(server.mailbox, 'send')
      .mockImplementation((mail) => mailerFor(inbox.url).send(mail));
    onTestFinished(() => overSmtp.mockRestore());

    await pro.delete('/me');
    await mailTo(server, customer.email);
    const receivedBy = ({ email }) => inbox.items.filter(({ to }) => to === email);
    const when = expect.stringContaining('erased on Thursday 14 January at 12:00');
    const attachment = { filename: 'Invoice-INV-1-Marais-Plumbing.pdf', contentType: 'application/pdf' };
    expect(receivedBy(customer)).toMatchObject([{ text: when, attachments: [attachment] }]);
    const { text } = await readPdf(receivedBy(customer)[0].attachments[0].content);
    expect(text).toContain('Marais Plumbing Invoice INV-1');
    expect((await invoicePdf(customer, invoice)).text).toBe(text);
    expect(receivedBy(unconfirmed)).toMatchObject([{ text: when, attachments: [] }]);
    expect(JSON.stringify(receivedBy(unconfirmed))).not.toContain('Marais');
    expect(receivedBy(uninvoiced)).toEqual([]);
    expect((await inboxOf(customer))[0]).toMatchObject({
      title: 'Marais Plumbing has deleted their account',
      body: when,
      invoiceId: invoice.id,
    });
  });

  test('spreads many invoices over several mails', async () => {
    const { customer, pro, jobId } = await newInvoicedJob(server);
    for (let count = 1; count < 26; count++) await newInvoice(pro, jobId);
    await confirmEmail(server, pro);
    await customer.delete('/me');
    const [first, second, ...more] = await noticesTo(pro);
    expect([first.attachments.length, more]).toEqual([25, []]);
    expect(first.text).toContain('The rest follow');
    expect(second.attachments).toMatchObject([{ filename: expect.stringContaining('INV-26') }]);
  });

  test.each(['customer', 'tradesperson'])('leaves the %s on no paper after the purge', async (role) => {
    const name = `Quillon${role}`;
    const isCustomer = role === 'customer';
    const customer = await newCustomer(server, isCustomer ? name : undefined);
    const pro = await newTradesperson(server, isCustomer ? {} : { displayName: name });
    const [leaver, keeper] = isCustomer ? [customer, pro] : [pro, customer];
    if (!isCustomer)
      await saveBusiness(pro, {
        legalName: name,
        address: name,
        taxId: name,
        legalNotes: name,
        paymentNote: name,
        paymentUrl: `https://example.com/${name}`,
      });
    const { jobId, clientId } = await newBooking(customer, pro, {
      status: 'completed',
      ...(isCustomer && { addressLine: `1 ${name} Row` }),
    });
    const terms = {
      note: `For ${name}`,
      lines: [{ description: name, quantity: 1, unitPrice: 120, taxRate: 20 }],
    };
    const quote = await pro.post(`/jobs/${jobId}/quotes`, quoteOf(0, { ...terms, title: name }));
    const invoices = [await newInvoice(pro, jobId, 0, terms), await newInvoice(pro, jobId, 0, terms)];
    invoices.push(await credit(pro, invoices[0]));
    if (isCustomer) invoices.push(await newInvoice(pro, (await newOwnJob(pro, { clientId })).id, 0, terms));

    await leaver.delete('/me');
    for (const invoice of invoices) expect((await invoicePdf(keeper, invoice)).text).toContain(name);
    expect(await noticesTo(keeper)).not.toEqual([]);
    await server.travelTo(afterNoon(7 * DAY));
    const papers = await Promise.all([
      quotePdf(keeper, quote),
      ...invoices.map((each) => invoicePdf(keeper, each)),
    ]);
    for (const { text, info, headers, bytes } of papers) {
      expect(JSON.stringify([text, info, [...headers], bytes.toString('latin1')])).not.toMatch(
        /Quillon|FR14/i,
      );
      expect(text).toMatch(/Total (credited )?€120.00/);
    }
    expect(await findInDatabase(server.db, [name])).toEqual([]);
  });
});
