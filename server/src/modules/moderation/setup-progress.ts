import type { SetupProgress } from '@tradesman/contract/api/moderation';
import { stepsLeft, type Setup } from '@tradesman/contract/rules/set-up';
import { sql } from 'kysely';
import { savedHours } from '../diary/hours';
import { utcDate } from '../monitoring/daily-figures';

type StoredSetup = Setup & Omit<SetupProgress, 'stepsLeft'>;

/**
 * What the query's row of `users` has set up, as one column. It is null for a customer.
 * With `exists`, PostgreSQL would overlook the page's limit and read each table whole.
 */
export const STORED_SETUP = sql<StoredSetup | null>`
  case when users.role = 'tradesperson' then json_build_object(
    'hasProfile', (select count(*) > 0 from profiles where user_id = users.id),
    'hasService', (select count(*) > 0 from services where tradesperson_id = users.id),
    'hours', ${savedHours(sql.ref('users.id'))},
    'trades', array(select unnest(trades) from profiles where user_id = users.id),
    'hidden', (select active from profiles where user_id = users.id) is false) end`;

export function showSetup({ trades, hidden, ...setup }: StoredSetup, now: Date): SetupProgress {
  return { trades, hidden, stepsLeft: stepsLeft(setup, utcDate(now)) };
}
