import { TRANSITIONS } from '@tradesman/contract/rules/transitions';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { applyToAllDue } from './apply-to-all-due';

export function expireRequests({ db }: Context, now: Date): Promise<void> {
  const isOverdue = sql<boolean>`status = 'requested' and slot_start <= ${now}`;
  return applyToAllDue(db, isOverdue, { transition: TRANSITIONS.expire, by: null }, now);
}
