import { randomUUID } from 'node:crypto';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { AN_ENQUIRY_WAITS } from '@tradesman/contract/rules/enquiries';
import { DAYS_A_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import { totalsOf, type Line } from '@tradesman/contract/rules/totals';
import type { Trade } from '@tradesman/contract/rules/trades';
import { zoneNamed } from '@tradesman/server/time/zone';
import { clientIdFor, startOf } from './jobs';
import { addCustomer, type DemoTradesperson, type Scene } from './people';

interface DemoEnquiry {
  id: string;
  customerId: string;
  trade: Trade;
  description: string;
}

interface DemoQuote {
  lines: Omit<Line, 'taxRate'>[];
  /** Weekdays from today. */
  days: number[];
}

const WALL_QUOTES: DemoQuote[] = [
  {
    lines: [
      { description: 'Labour, by the day', quantity: 3, unitPrice: 450 },
      { description: 'Bricks and mortar', quantity: 1, unitPrice: 1260 },
      { description: 'Skip', quantity: 1, unitPrice: 240 },
    ],
    days: [20, 21, 22],
  },
  { lines: [{ description: 'Take down and rebuild', quantity: 1, unitPrice: 3240 }], days: [10, 11] },
];

/** The customer has two quotes to compare and a third to wait for. The tradesperson has an enquiry to answer. */
export function addEnquiries(scene: Scene, customerId: string, { id, trade }: DemoTradesperson): void {
  const { rows, city } = scene;
  const wall: DemoEnquiry = {
    id: randomUUID(),
    customerId,
    trade: 'mason',
    description: 'Six metres of garden wall lean and need rebuilding. This job is made up.',
  };
  const masons = rows.profiles.filter(
    ({ trades, baseLabel }) => trades[0] === 'mason' && baseLabel === city.name,
  );
  for (const [nth, { userId }] of masons.slice(0, 3).entries())
    addAskedJob(scene, wall, userId, WALL_QUOTES[nth]);

  const description = 'Replace the bath with a walk-in shower. This job is made up.';
  addAskedJob(scene, { id: randomUUID(), customerId: addCustomer(scene), trade, description }, id);
}

function addAskedJob(scene: Scene, enquiry: DemoEnquiry, tradespersonId: string, quote?: DemoQuote): void {
  const { rows, city, now } = scene;
  const { id, customerId, trade, description } = enquiry;
  const { currency, timezone } = city;
  const zone = zoneNamed(timezone);
  const jobId = randomUUID();
  const between = { customerId, tradespersonId };
  const endsAt = new Date(zone.startOf(zone.dayOf(now.getTime()) + DAYS_A_QUOTE_STANDS));
  rows.jobs.push({
    ...between,
    ...city.centre,
    id: jobId,
    clientId: clientIdFor(scene, customerId, tradespersonId),
    serviceName: 'Custom job',
    description,
    currency,
    trades: [trade],
    timezone,
    addressLine: `12 ${city.street}, ${city.name}`,
    area: city.name,
    answeredAt: quote && now,
    createdAt: shift(now, -HOUR),
  });
  const lapsesAt = quote ? endsAt : shift(now, AN_ENQUIRY_WAITS);
  rows.enquiries.push({
    ...between,
    id,
    jobId,
    urgent: false,
    status: 'open',
    lapsesAt,
    dueAt: lapsesAt,
    updatedAt: now,
  });
  if (!quote) return;

  const priced = {
    currency,
    pricesIncludeTax: true,
    lines: quote.lines.map((line) => ({ ...line, taxRate: 20 })),
  };
  const at = (inWeekdays: number, hour: number): Date => new Date(startOf(scene, { inWeekdays, hour }));
  rows.quotes.push({
    ...between,
    ...priced,
    id: randomUUID(),
    jobId,
    title: 'Garden wall',
    note: 'This quote is made up.',
    lines: JSON.stringify(priced.lines),
    visits: JSON.stringify(quote.days.map((day) => ({ start: at(day, 8), end: at(day, 16) }))),
    lookOnly: false,
    adds: false,
    agreedTotal: totalsOf(priced).total,
    status: 'open',
    expiresAt: endsAt,
    createdAt: now,
    updatedAt: now,
  });
}
