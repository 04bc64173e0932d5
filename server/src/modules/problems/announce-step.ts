import { canMeet } from '@tradesman/contract/rules/disagreements';
import type { Trx } from '../../db/schema';
import { notify, type NewNotification } from '../notifications/notify';
import { hasBlocked } from '../people/blocks/blocks';
import { stepNotification } from './problem-notifications';
import type { Step } from './take-step';

/** Tells the parties who did not take the step themselves. */
export async function announceStep(trx: Trx, step: Step, now: Date): Promise<void> {
  const toCustomer = step.by === 'customer' ? [] : [stepNotification(step, 'customer')];
  const toTradesperson = step.by === 'tradesperson' ? [] : await newsForTradesperson(trx, step);
  await notify(trx, [...toCustomer, ...toTradesperson], now);
}

/** One who cannot talk to the customer hears only the operator's decision, and one who blocked them hears nothing. */
async function newsForTradesperson(trx: Trx, step: Step): Promise<NewNotification[]> {
  const { problem, job, kind, operatorNote } = step;
  const news = stepNotification(step, 'tradesperson');
  if (problem.shared && canMeet(job)) return [news];
  const isDecision = kind === 'upheld' || kind === 'dismissed';
  if (!isDecision || (await hasBlocked(trx, problem.tradespersonId, problem.customerId))) return [];
  if (problem.shared) return [news];
  // They cannot open this problem, so the notification itself holds the operator's note.
  return [{ ...news, kind: 'account', body: [news.body, operatorNote].join(' ').trim() }];
}
