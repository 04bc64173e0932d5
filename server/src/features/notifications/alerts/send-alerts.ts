import type { Task } from '../../../jobs/queue';
import { claimAlerts, releaseAlerts, removeAlerts } from './claim-alerts';
import { SEND_ALERTS, type AlertIds } from './queue-alerts';
import { sendMails } from './send-mails';
import { sendPushes } from './send-pushes';

/** Each alert is settled as it goes out, so a retry sends only what is left. */
export const sendAlerts: Task<AlertIds> = {
  name: SEND_ALERTS,
  async run(context, { ids }) {
    const claimed = await claimAlerts(context.db, ids, context.clock.now());
    const unwanted = claimed.filter(({ wanted }) => !wanted);
    const mails = claimed.filter(({ wanted, byMail }) => wanted && byMail);
    const pushes = claimed.filter(({ wanted, byMail }) => wanted && !byMail);

    // One service being down must not hold up the other.
    const outcomes = await Promise.allSettled([
      removeAlerts(context.db, unwanted),
      sendMails(context, mails),
      sendPushes(context, pushes),
    ]);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) {
      await releaseAlerts(context.db, claimed);
      throw failure.reason;
    }
  },
};
