import type { Translated } from '@tradesman/contract/text/language';

const en = {
  booked: 'You are in my diary. I’m made up, so you need not wait: reply “now” and I’ll do the job at once.',
  coming: 'Right, I’m coming straight over.',
  done: 'All done. If you are happy with the work, I’d be glad of a review.',
  sorry: 'I’m sorry about that. I have offered a return visit, free of charge.',
  replies: [
    'Thanks, I have made a note of that.',
    'Understood. I’m made up, so that is as clever as my answers get.',
    'Very good, thank you for letting me know.',
  ],
  callOut: 'Call-out',
  labour: 'Labour, by the hour',
  materials: 'Materials',
  quoteNote: 'This includes clearing up afterwards. This quote is made up.',
  workNote: 'Finished, checked and left tidy. This note is made up.',
};

export type Wording = typeof en;

export const WORDING: Translated<Wording> = {
  en,
  fr: {
    booked:
      'C’est noté. Je suis un artisan fictif, inutile d’attendre\u00A0: répondez «\u00A0maintenant\u00A0» et j’interviens aussitôt.',
    coming: 'Très bien, j’arrive tout de suite.',
    done: 'C’est terminé. Si le travail vous convient, un avis me ferait plaisir.',
    sorry: 'Toutes mes excuses. Je vous propose de repasser, sans frais.',
    replies: [
      'Merci, j’en prends note.',
      'Entendu. Je suis un artisan fictif, mes réponses ne vont pas plus loin.',
      'Très bien, merci de m’avoir prévenu.',
    ],
    callOut: 'Déplacement',
    labour: 'Main-d’œuvre, à l’heure',
    materials: 'Fournitures',
    quoteNote: 'Le nettoyage est compris. Ce devis est fictif.',
    workNote: 'Travail terminé et vérifié, chantier nettoyé. Cette note est fictive.',
  },
};

/** The whole message, so that “I can’t talk now” brings nobody round. */
export const COME_NOW = /^\W*(come |venez )?(now|maintenant)\W*(please|svp)?\W*$/i;
