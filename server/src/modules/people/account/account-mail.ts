import type { Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail } from '../../notifications/send-mail';
import { confirmingLink } from './confirming-link';

const CONFIRM: Translated<[subject: string, text: string]> = {
  en: [
    'Confirm your e-mail address',
    'This address was given for a Tradesman Booking account. To confirm that it is yours, open this link and sign in if asked:',
  ],
  fr: [
    'Confirmez votre adresse e-mail',
    'Cette adresse a été indiquée pour un compte Tradesman Booking. Pour confirmer qu’elle est à vous, ouvrez ce lien et connectez-vous au besoin :',
  ],
};

const CHANGED = {
  email: {
    en: [
      'Your e-mail address was changed',
      'The Tradesman Booking account that had this address now has another. Its mail no longer comes here.',
    ],
    fr: [
      'Votre adresse e-mail a été modifiée',
      'Le compte Tradesman Booking qui avait cette adresse en a désormais une autre. Ses e-mails n’arrivent plus ici.',
    ],
  },
  password: {
    en: [
      'Your password was changed',
      'Your Tradesman Booking account has a new password. If you did not choose it, reset it now with “Forgot your password?” in the app.',
    ],
    fr: [
      'Votre mot de passe a été modifié',
      'Votre compte Tradesman Booking a un nouveau mot de passe. Si vous ne l’avez pas choisi, réinitialisez-le sans attendre avec « Mot de passe oublié ? » dans l’application.',
    ],
  },
  waysToPay: {
    en: [
      'Your payment details were changed',
      'Your Tradesman Booking invoices now give other details for paying you. If you did not change them, reset your password now with “Forgot your password?” in the app, then correct them.',
    ],
    fr: [
      'Vos coordonnées de paiement ont été modifiées',
      'Vos factures Tradesman Booking indiquent désormais d’autres coordonnées de paiement. Si vous ne les avez pas modifiées, réinitialisez sans attendre votre mot de passe avec « Mot de passe oublié ? » dans l’application, puis corrigez-les.',
    ],
  },
} satisfies Record<string, typeof CONFIRM>;

const HELP: Translated = {
  en: 'If someone else is using your account, write to',
  fr: 'Si quelqu’un d’autre utilise votre compte, écrivez à',
};

export const mailConfirmingLink: Task<{ addressId: string }> = {
  name: 'mail_confirming_link',
  run: (context, to) =>
    sendMail(context, 'account', to, ({ language, linkKey, leftAt }) => {
      if (leftAt) return undefined;
      const [subject, text] = CONFIRM[language];
      return { subject, text: `${text}\n${confirmingLink(context.settings.publicUrl, linkKey)}` };
    }),
};

export const mailChange: Task<{ addressId: string; changed: keyof typeof CHANGED }> = {
  name: 'mail_account_change',
  run: (context, { addressId, changed }) =>
    sendMail(context, 'account', { addressId }, ({ language }) => {
      const [subject, text] = CHANGED[changed][language];
      const { contactEmail } = context.settings;
      return { subject, text: contactEmail ? `${text}\n\n${HELP[language]} ${contactEmail}` : text };
    }),
};
