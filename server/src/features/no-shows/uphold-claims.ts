import { ROLES } from '@tradesman/contract/rules/roles';
import { TRANSITIONS } from '@tradesman/contract/rules/transitions';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { applyToAllDue } from '../bookings/apply-to-all-due';

export async function upholdUndisputedClaims({ db }: Context, now: Date): Promise<void> {
  for (const side of ROLES) {
    await applyToAllDue(
      db,
      sql`active and no_show_deadline <= ${now} and no_show_side = ${side}`,
      { transition: TRANSITIONS.callOff, by: null, cancellation: { cause: 'no_show', side } },
      now,
    );
  }
}
