import { RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import type { Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../jobs/queue';
import { issueResetCode } from './reset-codes';

/** The code is made here, as it is sent, so that the queue never holds it. */
export const mailResetCode: Task<{ userId: string | null; asker: string }> = {
  name: 'mail_reset_code',
  async run({ db, clock, mailer }, { userId, asker }) {
    if (!userId) return;
    const user = await db
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!user.email) return;
    const code = await issueResetCode(db, user.email, asker, clock.now());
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
