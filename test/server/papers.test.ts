import { DAY } from '@tradesman/contract/rules/durations';
import { describe, expect, test } from 'vitest';
import { credit, IBAN, newInvoice, newInvoicedJob, pay, saveBusiness } from '../support/invoices';
import { invoicePdf, quotePdf, scanPdf } from '../support/pdf';
import {
  afterNoon,
  newBooking,
  newCustomer,
  newOwnJob,
  newParties,
  newTradesperson,
} from '../support/people';
import { accept, enquiryTo, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const line = (description, quantity, unitPrice, taxRate = 0) => ({
  description,
  quantity,
  unitPrice,
  taxRate,
});

describe('an invoice', () => {
  test('shows both parties, its dates, lines, tax by rate, ways to pay and legal notes', async () => {
    const { customer, pro, jobId } = await newInvoicedJob(server);
    await saveBusiness(pro, {
      taxId: 'FR40123456789',
      legalNotes: 'Late payment bears interest.',
      paymentNote: 'Cheques are welcome.',
      paymentUrl: 'https://pay.example.com/marais',
    });
    const lines = [line('Labour', 2.5, 550, 10), line('Tap', 1, 129.9, 20), line('Discount', 1, -15, 10)];
    const terms = { lines, pricesIncludeTax: false, note: 'Thank you.' };
    const { text, pages, headers } = await invoicePdf(customer, await newInvoice(pro, jobId, 0, terms));

    expect(text).toBe(
      [
        'Marais Plumbing SARL 3 Rue du Modèle 75003 Paris Tax ID: FR40123456789 Invoice INV-2',
        'For Camille Durand 12 Rue Exemple, 75004 Paris Issued 7 Jan 2027 Due 21 Jan 2027 Fix a leak',
        'Date of the work: 7 Jan 2027',
        'Description Qty Unit price VAT Amount',
        'Labour 2.5 €550.00 10% €1,375.00 Tap 1 €129.90 20% €129.90 Discount 1 -€15.00 10% -€15.00',
        'Total before VAT €1,489.90 10% VAT on €1,360.00 €136.00 20% VAT on €129.90 €25.98',
        'Total VAT €161.98 Total €1,651.88 Note Thank you.',
        'Payment €1,651.88 to pay by 21 Jan 2027 Account holder Marais Plumbing SARL',
        'IBAN FR14 2004 1010 0505 0001 3M02 606 Reference INV-2 Cheques are welcome.',
        'Pay online at pay.example.com https://pay.example.com/marais Scan with your banking app',
        'Late payment bears interest. Invoice INV-2 Page 1 of 1',
      ].join(' '),
    );
    expect(pages[0].size).toEqual([595, 842]);
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="Invoice-INV-2-Marais-Plumbing-SARL.pdf"',
    );

    const deposit = await newInvoice(pro, jobId, 0, { ...terms, language: 'fr', deposit: true });
    expect((await invoicePdf(pro, deposit)).text).toMatch(
      /Facture d’acompte INV-3 .* 21 janv. 2027 .* Labour 2,5 550,00 € 10 % 1 375,00 € .* Total TTC 1 651,88 € .* Page 1 sur 1/,
    );
  });

  test('needs no business details, says nothing of tax where none is charged, and is on Letter for dollars', async () => {
    const { pro, invoice } = await newInvoicedJob(server, {
      lines: [line('Labour', 1, 70)],
      currency: 'USD',
    });
    const { text, pages } = await invoicePdf(pro, invoice);
    expect(text).toMatch(/^Marais Plumbing Invoice .* Jan 7, 2027 .* Labour 1 \$70.00 \$70.00 Total \$70.00/);
    expect(pages[0].size).toEqual([612, 792]);
    await saveBusiness(pro, { taxId: '12-3456789' });
    expect((await invoicePdf(pro, invoice)).text).not.toMatch(/tax|VAT|%/i);
  });

  test('that is issued later gives the day of the visit, which a deposit does not', async () => {
    const { pro, jobId } = await newInvoicedJob(server);
    server.clock.stopAt(afterNoon(30 * DAY));
    const invoice = await newInvoice(pro, jobId, 50, { language: 'fr' });
    expect((await invoicePdf(pro, invoice)).text).toContain('Date de l’intervention : 11 janv. 2027');
    expect((await newInvoice(pro, jobId, 50, { deposit: true })).workedOn).toBeNull();
  });

  test('keeps its bytes when its parties and the date change', async () => {
    const { customer, pro, invoice } = await newInvoicedJob(server);
    await saveBusiness(pro);
    const { bytes } = await invoicePdf(pro, invoice);
    await saveBusiness(pro, { legalName: 'Another name', iban: null });
    await customer.patch('/me', { displayName: 'Camille Martin', language: 'fr' });
    server.clock.stopAt(afterNoon(60 * DAY));
    expect((await invoicePdf(customer, invoice)).bytes.equals(bytes)).toBe(true);
  });

  test('has a QR code for what is due, and never invites a second payment', async () => {
    const { pro, invoice } = await newInvoicedJob(server);
    await saveBusiness(pro, { legalName: 'Chauffage Noël' });
    await pay(pro, invoice, 19.5);
    const partPaid = await invoicePdf(pro, invoice);
    expect(partPaid.text).toContain(
      'Total €120.00 Payment €100.50 to pay by 21 Jan 2027 Already paid: €19.50',
    );
    expect((await scanPdf(partPaid.bytes)).trim().split('\n')).toEqual([
      'BCD',
      '002',
      '1',
      'SCT',
      '',
      'Chauffage Noël',
      IBAN,
      'EUR100.50',
      '',
      '',
      'INV-1',
    ]);

    await pay(pro, invoice, 100.5);
    const paid = await invoicePdf(pro, invoice);
    expect(paid.text).toContain('Total €120.00 This invoice is paid in full. Invoice INV-1 Page');
    expect(await scanPdf(paid.bytes)).toBeUndefined();
  });

  test('and the credit note that cancels it name each other', async () => {
    const { customer, pro, invoice } = await newInvoicedJob(server);
    await saveBusiness(pro);
    const note = await invoicePdf(customer, await credit(pro, invoice));
    const cancelled = await invoicePdf(customer, invoice);
    expect(note.text).toMatch(/Credit note CN-1 .* cancels invoice INV-1\. .* Total credited €120.00/);
    expect(cancelled.text).toContain('Cancelled by credit note CN-1. There is nothing to pay.');
    expect(note.text + cancelled.text).not.toMatch(/IBAN|Payment/);
  });
});

describe('text', () => {
  test('in Latin, Greek and Cyrillic letters is read back whole, composed or not', async () => {
    const names = [
      'Nguyễn Thị Minh Ngọc',
      'Ελένη Παπαΐου',
      'Юрий Ёлкин Ґудзь',
      'Łukasz Işık Griffith',
      'Ọlá Ṣùgbọn',
    ];
    const lines = names.flatMap((name) => [line(name, 1, 1), line(name.normalize('NFD'), 1, 1)]);
    const [customer, pro] = await Promise.all([
      newCustomer(server, names.slice(0, 3).join(' ')),
      newTradesperson(server),
    ]);
    const { jobId } = await newBooking(customer, pro, { status: 'confirmed' });
    const { text } = await invoicePdf(pro, await newInvoice(pro, jobId, 0, { lines }));
    expect(text).toContain(`For ${customer.displayName} 12 Rue`);
    for (const name of names) expect(text).toContain(`${name} 1 €1.00 €1.00 ${name} 1`);
  });

  test('that the font lacks leaves a trace, and a name cannot break out of the file’s', async () => {
    const { pro, invoice } = await newInvoicedJob(server, { note: 'For 李明 🔧\tand\u200d Ann' });
    await saveBusiness(pro, { legalName: '../Ünal"; filename=x.exe' });
    const { text, headers } = await invoicePdf(pro, invoice);
    expect(text).toContain('For [LiMing] \ufffd and Ann');
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="Invoice-INV-1-Unal-filename-x-exe.pdf"',
    );
  });

  test('at every limit stays on its pages, and never overlaps or splits a row', async () => {
    const wide = (length) => 'W'.repeat(length);
    const lines = Array.from({ length: 100 }, (_, index) =>
      line(
        `from${index} ${wide(index % 9 ? index % 30 : 180)} to${index}`,
        1e6,
        index % 2 ? -1e11 : 1e11,
        (index >> 1) + 0.125,
      ),
    );
    const { pro, invoice } = await newInvoicedJob(server, { lines, note: wide(2000), language: 'fr' });
    await saveBusiness(pro, {
      legalName: wide(140),
      address: 'W\n'.repeat(150),
      legalNotes: 'W\n'.repeat(90),
    });
    const { pages } = await invoicePdf(pro, invoice);

    for (const [index, { text, boxes }] of pages.entries()) {
      expect(text).toContain(`Page ${index + 1} sur ${pages.length}`);
      expect(text.match(/(?<=from)\d+/g)).toEqual(text.match(/(?<=to)\d+/g));
      expect(text.includes('Désignation Qté')).toBe(text.includes('from'));
      expect(boxes.filter(({ x, y, width }) => x < 47 || x + width > 550 || y < 30 || y > 794)).toEqual([]);
      const covers = (a, b) =>
        a !== b &&
        a.x <= b.x &&
        b.x < a.x + a.width - 1 &&
        Math.abs(a.y - b.y) < Math.min(a.height, b.height);
      expect(boxes.filter((a) => boxes.some((b) => covers(a, b)))).toEqual([]);
    }
    const whole = pages
      .flatMap(({ boxes }) => boxes)
      .filter(({ str }) => /^-?100(\s?000){5},00\s€$/.test(str));
    expect(whole).toHaveLength(100);
  });
});

describe('a quote', () => {
  test('sent before the street was shared never shows it, and lists its visits in the reader’s language', async () => {
    const [customer, pro] = await newParties(server);
    const [{ id: jobId }] = (await customer.post('/enquiries', enquiryTo([pro]))).jobs;
    const quote = await pro.post(
      `/jobs/${jobId}/quotes`,
      quoteOf(2850, { visits: THREE_DAYS, title: 'Wall' }),
    );
    expect((await quotePdf(customer, quote)).text).toMatch(
      /Quote \w{8} For Camille Durand .*Valid until 6 Feb 2027 Wall .* Total €2,850.00 Visits Monday,? 8 March, 08:00–16:00/,
    );
    await accept(customer, quote);
    const { text } = await quotePdf(pro, quote, 'fr');
    expect(text).toMatch(/Devis .* Mercredi 10 mars, 08:00–16:00 Ce devis a été accepté/);
    expect(text).not.toContain('Rue Exemple');

    const later = await pro.post(`/jobs/${jobId}/quotes`, quoteOf(150));
    expect((await quotePdf(pro, later)).text).toMatch(/12 Rue Exemple.* the job comes to €3,000.00/);
    await customer.put(`/me/blocks/${pro.id}`);
    expect((await quotePdf(pro, later)).text).not.toContain('Rue Exemple');
  });

  test('that is a proposed price has a paper too, and an offer of dates alone has none', async () => {
    const [customer, pro] = await newParties(server);
    const booking = await newBooking(customer, pro);
    const proposal = await pro.post(`/bookings/${booking.id}/proposals`, { price: 95 });
    const { text } = await quotePdf(customer, proposal);
    expect(text).toContain('Fix a leak 1 €95.00 €95.00');
    expect(text).not.toContain('Rue Exemple');

    const job = await newOwnJob(pro, { visits: THREE_DAYS.slice(0, 1) });
    const offer = await pro.post(`/jobs/${job.id}/visit-offers`, { visits: THREE_DAYS.slice(1) });
    expect((await pro.send('GET', `/quotes/${offer.id}/pdf`)).status).toBe(404);
  });
});
