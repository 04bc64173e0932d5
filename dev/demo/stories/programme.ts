import { DAY, shift } from '@tradesman/contract/rules/durations';
import { dateOfDay } from '@tradesman/server/time/zone';
import { sql, type RawBuilder } from 'kysely';
import {
  correctedInvoice,
  deposit,
  enquiryToAnswer,
  monthsToFill,
  overdueInvoice,
  partPaidInvoice,
  takingsOfMonth,
} from './books';
import { jobToPayFor, logbook } from './logbook';
import { nextBooking, quotesToCompare, requestToAnswer } from './plans';
import { quarrel, unmetSearches } from './queues';
import type { Stage, Story } from './stage';
import { daysToFill, diaryDay } from './week';

/** Each of these is told once, and remembered by its name. */
export function chapters(stage: Stage): { name: string; stories: Story[] }[] {
  return [
    { name: 'the past', stories: [...logbook(stage), correctedInvoice(stage)] },
    ...monthsToFill(stage).map((day) => ({
      name: `takings ${dateOfDay(day)}`,
      stories: [takingsOfMonth(stage, day)],
    })),
    ...daysToFill(stage).map((day) => ({ name: `diary ${dateOfDay(day)}`, stories: diaryDay(stage, day) })),
  ];
}

/** These are told again whenever nothing of their kind is left that will last the day. */
export async function missingStories(stage: Stage): Promise<Story[]> {
  const tomorrow = shift(stage.now, DAY);
  const plumbers = sql`tradesperson_id = ${stage.plumber.id}`;
  const customers = sql`customer_id = ${stage.customer.id}`;
  // prettier-ignore
  const signs: [(stage: Stage) => Story, RawBuilder<unknown>][] = [
    [requestToAnswer, sql`bookings where ${plumbers} and status = 'requested' and slot_start > ${tomorrow}`],
    [enquiryToAnswer, sql`enquiries where ${plumbers} and status = 'open' and lapses_at > ${tomorrow}`],
    [overdueInvoice,  sql`invoices where ${plumbers} and due > 0 and overdue_at <= ${stage.now}`],
    [partPaidInvoice, sql`invoices where ${plumbers} and due > 0 and paid > 0`],
    [deposit,         sql`invoices where ${plumbers} and due > 0 and deposit`],
    [nextBooking,     sql`bookings where ${customers} and status = 'confirmed' and slot_start > ${tomorrow}`],
    [quotesToCompare, sql`quotes where ${customers} and status = 'open' and expires_at > ${tomorrow} offset 1`],
    [jobToPayFor,     sql`invoices where ${customers} and due > 0`],
    [quarrel,         sql`reports`],
    [unmetSearches,   sql`unmet_searches where day > ${dateOfDay(stage.today - 14)}`],
  ];
  const missing: Story[] = [];
  for (const [story, sign] of signs) {
    const { rows } = await sql`select from ${sign} limit 1`.execute(stage.db);
    if (rows.length === 0) missing.push(story(stage));
  }
  return missing;
}
