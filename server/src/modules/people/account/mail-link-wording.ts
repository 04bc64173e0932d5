import type { Translated } from '@tradesman/contract/text/language';
import type { Notice } from '../../../html/notice-page';

export const UNSUBSCRIBE: Translated<{ ask: Notice; done: Notice }> = {
  en: {
    ask: {
      title: 'Stop alerts from Tradesman Booking?',
      text: 'You will get no more alerts or reminders. Updates to your bookings will still be in the app’s inbox.',
      button: 'Unsubscribe',
    },
    done: {
      title: 'You are unsubscribed',
      text: 'You can turn notifications back on under Account in the app.',
    },
  },
  fr: {
    ask: {
      title: 'Ne plus recevoir les alertes de Tradesman Booking ?',
      text: 'Vous ne recevrez plus d’alertes ni de rappels. Le suivi de vos réservations restera dans l’application.',
      button: 'Se désabonner',
    },
    done: {
      title: 'Votre désabonnement est enregistré',
      text: 'Vous pouvez réactiver les alertes dans l’onglet Compte de l’application.',
    },
  },
};

export const DISOWN: Translated<{ ask: Notice; done: Notice; undo: string }> = {
  en: {
    ask: {
      title: 'Is this not your account?',
      text: 'Someone gave your e-mail address for a Tradesman Booking account, probably by mistake. We will stop all its mail to you, and ask them to correct the address.',
      button: 'This is not me',
    },
    done: { title: 'This account will not mail you again', text: 'We are sorry for the trouble.' },
    undo: 'It is my account after all',
  },
  fr: {
    ask: {
      title: 'Ce compte n’est pas le vôtre ?',
      text: 'Quelqu’un a donné votre adresse e-mail pour un compte Tradesman Booking, sans doute par erreur. Nous cesserons de vous écrire pour ce compte, et lui demanderons de corriger l’adresse.',
      button: 'Ce n’est pas moi',
    },
    done: { title: 'Vous ne recevrez plus rien pour ce compte', text: 'Veuillez excuser ce dérangement.' },
    undo: 'C’est bien mon compte',
  },
};

export const DISOWNED_NOTIFICATION: Translated<[title: string, body: string]> = {
  en: [
    'Check your e-mail address',
    'Whoever reads it says that this account is not theirs, so we have stopped mailing it. Correct it under Account.',
  ],
  fr: [
    'Vérifiez votre adresse e-mail',
    'La personne qui la lit indique que ce compte n’est pas le sien, et nous n’y écrivons plus. Corrigez-la dans l’onglet Compte.',
  ],
};

export const DEAD_LINK: Translated<Notice> = {
  en: {
    title: 'This link no longer works',
    text: 'If you still get mail that you do not want, use the link in the latest one.',
  },
  fr: {
    title: 'Ce lien ne fonctionne plus',
    text: 'Si vous recevez encore des e-mails indésirables, utilisez le lien du plus récent.',
  },
};
