import { CONTENT_KINDS, type ContentKind } from '@tradesman/contract/text/content-kinds';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { notify } from '../notifications/notify';
import { languageOfUser } from '../notifications/notify-of-account';

const WORDS = {
  account_suspended: {
    en: [
      'Your account is suspended',
      'Your future bookings are cancelled, and you cannot make or take new ones.',
    ],
    fr: [
      'Votre compte est suspendu',
      'Vos réservations à venir sont annulées, et aucune autre n’est possible.',
    ],
  },
  account_restored: {
    en: ['Your account is restored', 'You can use it as before.'],
    fr: ['Votre compte est rétabli', 'Vous pouvez l’utiliser comme avant.'],
  },
  review_hidden: {
    en: ['Your review was hidden', 'It no longer shows or counts towards the rating.'],
    fr: ['Votre avis a été masqué', 'Il n’est plus affiché et ne compte plus dans la note.'],
  },
  review_restored: {
    en: ['Your review is back', 'It shows and counts towards the rating again.'],
    fr: ['Votre avis est rétabli', 'Il est de nouveau affiché et compte dans la note.'],
  },
  all_reviews_hidden: {
    en: ['Your reviews were hidden', 'They no longer show or count towards any rating.'],
    fr: ['Vos avis ont été masqués', 'Ils ne sont plus affichés et ne comptent plus dans les notes.'],
  },
  content_removed: {
    en: ['Something of yours was removed', 'It broke the rules.'],
    fr: ['Un de vos contenus a été retiré', 'Il enfreignait les règles.'],
  },
  reply_removed: {
    en: ['Your reply was removed', 'The review now shows without it, and takes no other reply.'],
    fr: [
      'Votre réponse a été retirée',
      'L’avis est désormais affiché sans elle, et vous ne pouvez plus y répondre.',
    ],
  },
  report_upheld: {
    en: ['We looked into your report', 'We agree that it broke the rules. Thank you for telling us.'],
    fr: [
      'Votre signalement a été examiné',
      'Les règles ont bien été enfreintes. Merci de nous avoir prévenus.',
    ],
  },
  report_dismissed: {
    en: ['We looked into your report', 'We found nothing against the rules. Thank you for telling us.'],
    fr: ['Votre signalement a été examiné', 'Rien n’est contraire aux règles. Merci de nous avoir prévenus.'],
  },
} satisfies Record<string, Translated<[title: string, sentence: string]>>;

const UNDOES: Partial<Record<keyof typeof WORDS, (keyof typeof WORDS)[]>> = {
  account_suspended: ['account_restored'],
  account_restored: ['account_suspended'],
  review_hidden: ['review_restored'],
  review_restored: ['review_hidden'],
};

const REMOVED: Translated = { en: 'Removed:', fr: 'Contenu retiré :' };
const REASON: Translated = { en: 'Reason:', fr: 'Motif :' };

interface Decision {
  action: keyof typeof WORDS;
  removed?: ContentKind[];
  reason?: string;
  bookingId?: string;
}

/** It never says which operator decided. */
export async function tellDecision(
  trx: Trx,
  userId: string,
  { action, removed, reason, bookingId }: Decision,
  now: Date,
): Promise<void> {
  const language = await languageOfUser(trx, userId);
  const [title, plainBody] = WORDS[action][language];
  const what = removed?.map((kind) => CONTENT_KINDS[kind][language].toLowerCase()).join(', ');
  const body = [plainBody, what && `${REMOVED[language]} ${what}.`, reason && `${REASON[language]} ${reason}`]
    .filter(Boolean)
    .join(' ');
  const terms = { topic: action, supersedes: UNDOES[action] };
  await notify(
    trx,
    [{ userId, bookingId: bookingId ?? null, kind: 'account', title, body, plainBody, ...terms }],
    now,
  );
}
