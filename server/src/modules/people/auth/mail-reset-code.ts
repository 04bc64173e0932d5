import { RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import { HOUR } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail, type MailWording } from '../../notifications/send-mail';
import { issueResetCode } from './reset-codes';

// By then nobody is waiting for it, and each retry would only make another code to guess at.
const GIVE_UP_AFTER = HOUR;

/** The code is made here, as it is sent, so that the queue never holds it. */
export const mailResetCode: Task<{ userId: string | null; asker: string; askedAt: number }> = {
  name: 'mail_reset_code',
  async run(context, { userId, asker, askedAt }) {
    if (!userId || context.clock.now().getTime() - askedAt >= GIVE_UP_AFTER) return;
    await sendMail(context, 'reset_code', { userId }, async ({ email, language }) => {
      const code = await issueResetCode(context.db, email, asker, context.clock.now());
      return resetMail(code)[language];
    });
  },
};

function resetMail(code: string): Translated<MailWording> {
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
