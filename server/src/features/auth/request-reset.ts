import { RESET_CODE_MINUTES, type authApi } from '@tradesman/contract/api/auth';
import type { RateLimit } from '@tradesman/contract/api/endpoint';
import type { Translated } from '@tradesman/contract/text/language';
import { callerNetwork } from '../../http/caller-network';
import { countAgainstLimit } from '../../http/rate-limit';
import type { Call } from '../../http/route';
import { enqueue, type Task } from '../../jobs/queue';
import { issueResetCode } from './reset-codes';

// The first is the lower, so that one stranger cannot use up the owner's mails.
const FROM_ONE_NETWORK: RateLimit = { max: 10, seconds: 24 * 3600 };
const FROM_ANYWHERE: RateLimit = { max: 50, seconds: 24 * 3600 };

/** Does the same work for any address. What differs, and takes time, is left to the queue. */
export async function requestReset(call: Call<typeof authApi.requestReset>): Promise<void> {
  const { db, settings, request, body, now } = call;
  if (settings.limitRequestRates) {
    await countAgainstLimit(
      db,
      `resets from ${callerNetwork(request)} for ${body.email}`,
      FROM_ONE_NETWORK,
      now,
    );
    await countAgainstLimit(db, `resets for ${body.email}`, FROM_ANYWHERE, now);
  }
  const user = await db.selectFrom('users').select('id').where('email', '=', body.email).executeTakeFirst();
  await enqueue(db, mailResetCode, { userId: user?.id ?? null });
}

/** The code is made here, as it is sent, so that the queue never holds it. */
export const mailResetCode: Task<{ userId: string | null }> = {
  name: 'mail-reset-code',
  async run({ db, clock, mailer }, { userId }) {
    if (!userId) return;
    const user = await db
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!user.email) return;
    const code = await issueResetCode(db, user.email, clock.now());
    await mailer.send({ to: user.email, ...resetMail(code)[user.language] });
  },
};

function resetMail(code: string): Translated<{ subject: string; text: string }> {
  return {
    en: {
      subject: 'Your code to reset your password',
      text: [
        `Your Tradesman Booking code is ${code}`,
        `Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password. Do not share it.`,
        'If you did not ask for it, ignore this e-mail. Your password has not changed.',
      ].join('\n\n'),
    },
    fr: {
      subject: 'Votre code pour réinitialiser votre mot de passe',
      text: [
        `Votre code Tradesman Booking est ${code}`,
        `Saisissez-le dans l’application d’ici ${RESET_CODE_MINUTES} minutes pour choisir un nouveau mot de passe. Ne le communiquez à personne.`,
        'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe n’a pas changé.',
      ].join('\n\n'),
    },
  };
}
