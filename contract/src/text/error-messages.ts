import type { ErrorCode } from '../api/errors';
import type { Translated } from './language';

/** What each error says, unless the operation has something more exact to say. */
export const ERROR_MESSAGES: Record<ErrorCode, Translated> = {
  invalid: { en: 'Check what you entered.', fr: 'Vérifiez votre saisie.' },
  unauthenticated: { en: 'Sign in to continue.', fr: 'Connectez-vous pour continuer.' },
  wrong_credentials: { en: 'Wrong e-mail or password.', fr: 'E-mail ou mot de passe incorrect.' },
  forbidden: { en: 'Your account cannot do this.', fr: 'Votre compte ne permet pas cette action.' },
  not_found: { en: 'We could not find that.', fr: 'Cet élément est introuvable.' },
  slot_taken: { en: 'This slot was just taken', fr: 'Ce créneau vient d’être pris' },
  busy: { en: 'This diary is busy. Try again.', fr: 'Cet agenda est très demandé. Réessayez.' },
  email_taken: {
    en: 'This e-mail address already has an account.',
    fr: 'Un compte existe déjà pour cette adresse e-mail.',
  },
  wrong_status: {
    en: 'The booking’s status does not allow this.',
    fr: 'Le statut de la réservation ne le permet pas.',
  },
  already_reviewed: {
    en: 'You have already reviewed this job.',
    fr: 'Vous avez déjà donné votre avis sur cette intervention.',
  },
  offer_changed: {
    en: 'This service’s price or duration has changed. Check it, then send your request again.',
    fr: 'Le prix ou la durée de cette prestation a changé. Vérifiez-les, puis renvoyez votre demande.',
  },
  too_large: { en: 'That is too large to send.', fr: 'Cet envoi est trop volumineux.' },
  unsupported_type: {
    en: 'That type of content is not accepted.',
    fr: 'Ce type de contenu n’est pas accepté.',
  },
  slot_not_offered: {
    en: 'That time is not on offer. Choose another.',
    fr: 'Ce créneau n’est pas proposé. Choisissez-en un autre.',
  },
  outside_area: {
    en: 'This address is outside the tradesperson’s service area.',
    fr: 'Cette adresse est hors de la zone d’intervention de l’artisan.',
  },
  reason_required: {
    en: 'Give a reason, since the job is less than 24 hours away.',
    fr: 'Indiquez un motif, car l’intervention a lieu dans moins de 24 heures.',
  },
  review_closed: {
    en: 'Reviews close 90 days after the job.',
    fr: 'Un avis se laisse dans les 90 jours qui suivent l’intervention.',
  },
  too_many_open_requests: {
    en: 'You have 10 coming bookings that are unanswered or were confirmed automatically. Cancel one, or wait until one is answered or has begun.',
    fr: 'Vous avez 10 réservations à venir sans réponse ou confirmées automatiquement. Annulez-en une, ou attendez que l’une d’elles reçoive une réponse ou commence.',
  },
  bad_code: { en: 'That code is wrong or has expired.', fr: 'Ce code est incorrect ou a expiré.' },
  proof_required: {
    en: 'This e-mail address was never confirmed. Also give the account’s phone number, or a street address that it saved or booked.',
    fr: 'Cette adresse e-mail n’a jamais été confirmée. Indiquez aussi le numéro de téléphone du compte, ou une adresse enregistrée ou réservée.',
  },
  unreadable: { en: 'We could not read that file.', fr: 'Nous n’avons pas pu lire ce fichier.' },
  rate_limited: {
    en: 'Too many tries. Wait a little, then try again.',
    fr: 'Trop de tentatives. Patientez, puis réessayez.',
  },
  internal: { en: 'Something went wrong on our side.', fr: 'Une erreur s’est produite de notre côté.' },
  unavailable: {
    en: 'The service is unavailable. Try again in a moment.',
    fr: 'Le service est indisponible. Réessayez dans un instant.',
  },
};
