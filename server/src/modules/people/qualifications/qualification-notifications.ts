import type { Language, Translated } from '@tradesman/contract/text/language';
import type { NewNotification } from '../../notifications/notify';

type Occasion = 'checked' | 'rejected' | 'renamed' | 'lapsing' | 'lapsed';

const WORDS: Translated<Record<Occasion, { title: string; sentence: string }>> = {
  en: {
    checked: { title: 'Qualification checked', sentence: 'Customers now see it as checked.' },
    rejected: { title: 'Qualification not accepted', sentence: 'Edit it to have it checked again.' },
    renamed: {
      title: 'Qualification to be checked again',
      sentence: 'Your name has changed, so it shows as self-declared until we have looked at it again.',
    },
    lapsing: {
      title: 'A qualification expires soon',
      sentence: 'Add its renewal, or it will leave your profile when it expires.',
    },
    lapsed: {
      title: 'A qualification has expired',
      sentence: 'Add its renewal to put it back on your profile.',
    },
  },
  fr: {
    checked: { title: 'Qualification vérifiée', sentence: 'Les clients la voient désormais comme vérifiée.' },
    rejected: { title: 'Qualification refusée', sentence: 'Modifiez-la pour la faire vérifier de nouveau.' },
    renamed: {
      title: 'Qualification à vérifier de nouveau',
      sentence: 'Votre nom a changé : elle apparaît comme déclarée jusqu’à notre prochain examen.',
    },
    lapsing: {
      title: 'Une qualification expire bientôt',
      sentence: 'Ajoutez son renouvellement, sinon elle disparaîtra de votre profil à son expiration.',
    },
    lapsed: {
      title: 'Une qualification a expiré',
      sentence: 'Ajoutez son renouvellement pour la remettre sur votre profil.',
    },
  },
};

const SUBKINDS: Partial<Record<Occasion, NewNotification['subkind']>> = {
  checked: 'confirmed',
  rejected: 'declined',
  lapsed: 'expired',
};

interface Subject {
  id: string;
  tradespersonId: string;
  title: string;
  rejectionReason: string | null;
  language: Language;
}

export function qualificationNotification(occasion: Occasion, subject: Subject): NewNotification {
  const { title, sentence } = WORDS[subject.language][occasion];
  return {
    userId: subject.tradespersonId,
    bookingId: null,
    kind: 'qualification',
    subkind: SUBKINDS[occasion],
    title,
    body: [subject.title, subject.rejectionReason, sentence].filter(Boolean).join(' · '),
    plainBody: sentence,
    topic: subject.id,
    supersedes: [subject.id],
  };
}
