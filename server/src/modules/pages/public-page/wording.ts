import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import type { Formats } from '@tradesman/contract/text/formats';
import type { Translated } from '@tradesman/contract/text/language';
import { PROFILE_WORDS } from '@tradesman/contract/text/profile-words';

export const SITE_NAME = 'Tradesman Booking';

const s = (count: number): string => (count === 1 ? '' : 's');

const en = {
  ...PROFILE_WORDS.en,
  area: (km: number, town?: string): string => (town ? `${town} and ${km} km around` : `Travels ${km} km`),
  reviewsFrom: (reviews: number, customers: number): string =>
    `${reviews} review${s(reviews)} from ${customers} customer${s(customers)}`,
  outOfFive: (rating: string | number): string => `${rating} out of 5`,
  checked: (date: string): string => `Checked on ${date}`,
  selfDeclared: 'Self-declared',
  kept: (kept: number, all: number): string => `Kept ${kept} of ${all} appointments`,
  answers: (duration: string): string => `Usually answers within ${duration}`,
  noFreeTime: `No free time in the next ${BOOKABLE_DAYS_AHEAD} days.`,
  onCallUntil: (when: string): string => `Takes urgent calls until ${when}`,
  prices: 'Prices',
  about: 'About',
  pastWork: 'Past work',
  photo: (number: number): string => `Photo ${number} of past work`,
  reviews: 'Reviews',
  reply: 'The tradesperson’s reply',
  allQualifications: (count: number): string => `See all ${count} qualifications`,
  allServices: (count: number): string => `See all ${count} services`,
  allReviews: 'Read all reviews',
  book: (name: string): string => `Book ${name}`,
  bookShort: 'Book a visit',
  findSomeone: 'Find another tradesperson',
  openInApp: 'Open in the app',
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  invitation: 'See prices and free times, and book online.',
  goneDetail: 'If you typed the address, check its last six characters.',
  cards: {
    title: 'Cards to print',
    hint: 'Eight cards of 85 × 55 mm fit on a sheet of A4 or Letter. Print at actual size, and cut along the lines.',
    print: 'Print',
    scan: 'Scan to see my free times and book',
  },
};

export const WORDING: Translated<typeof en> = {
  en,
  fr: {
    ...PROFILE_WORDS.fr,
    area: (km, town) => (town ? `${town} et ${km} km alentour` : `Rayon de ${km} km`),
    reviewsFrom: (reviews, customers) => `${reviews} avis de ${customers} client${s(customers)}`,
    outOfFive: (rating) => `${rating} sur 5`,
    checked: (date) => `Document vérifié le ${date}`,
    selfDeclared: 'Sur déclaration de l’artisan',
    kept: (kept, all) => `A honoré ${kept} rendez-vous sur ${all}`,
    answers: (duration) => `Répond en général sous ${duration}`,
    noFreeTime: `Aucun créneau libre dans les ${BOOKABLE_DAYS_AHEAD} prochains jours.`,
    onCallUntil: (when) => `Prend les urgences jusqu’à ${when}`,
    prices: 'Tarifs',
    about: 'Présentation',
    pastWork: 'Réalisations',
    photo: (number) => `Photo de réalisation ${number}`,
    reviews: 'Avis',
    reply: 'Réponse de l’artisan',
    allQualifications: (count) => `Voir les ${count} qualifications`,
    allServices: (count) => `Voir les ${count} prestations`,
    allReviews: 'Lire tous les avis',
    book: (name) => `Réserver avec ${name}`,
    bookShort: 'Réserver une intervention',
    findSomeone: 'Trouver un autre artisan',
    openInApp: 'Ouvrir dans l’application',
    terms: 'Conditions d’utilisation',
    privacy: 'Confidentialité',
    invitation: 'Consultez les tarifs et les créneaux libres, et réservez en ligne.',
    goneDetail: 'Si vous avez saisi l’adresse, vérifiez ses six derniers caractères.',
    cards: {
      title: 'Cartes à imprimer',
      hint: 'Huit cartes de 85 × 55 mm tiennent sur une feuille A4 ou Lettre. Imprimez en taille réelle, puis découpez le long des traits.',
      print: 'Imprimer',
      scan: 'Scannez pour voir mes créneaux et réserver',
    },
  },
};

/** How a page speaks to one visitor. */
export interface Voice {
  words: typeof en;
  formats: Formats;
}
