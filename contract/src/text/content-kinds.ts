import type { Translated } from './language';

/** Every kind of text and photo that one user can put before another. */
export const CONTENT_KINDS = {
  name: { en: 'Name', fr: 'Nom' },
  profile_photo: { en: 'Profile photo', fr: 'Photo de profil' },
  bio: { en: 'Bio', fr: 'Présentation' },
  skill: { en: 'Skill', fr: 'Compétence' },
  service_name: { en: 'Name of a service', fr: 'Nom d’une prestation' },
  qualification: { en: 'Qualification', fr: 'Qualification' },
  past_work: { en: 'Photo of past work', fr: 'Photo de réalisation' },
  review: { en: 'Review', fr: 'Avis' },
  all_reviews: { en: 'All reviews written', fr: 'Tous les avis publiés' },
  reply: { en: 'Reply to a review', fr: 'Réponse à un avis' },
  message: { en: 'Message', fr: 'Message' },
  message_photo: { en: 'Photo in a message', fr: 'Photo d’un message' },
  problem: { en: 'Description of a problem', fr: 'Description d’un problème' },
  problem_photo: { en: 'Photo of a problem', fr: 'Photo d’un problème' },
  description: { en: 'Job description', fr: 'Description des travaux' },
  job_photo: { en: 'Job photo', fr: 'Photo des travaux' },
  address: { en: 'Job address', fr: 'Adresse de l’intervention' },
  access_notes: { en: 'Flat and access notes', fr: 'Appartement et indications d’accès' },
  contact: { en: 'Who opens the door', fr: 'Personne sur place' },
  quote_title: { en: 'Title of a quote', fr: 'Titre d’un devis' },
  quote_line: { en: 'Wording of a quote’s line', fr: 'Libellé d’une ligne de devis' },
  quote_note: { en: 'Note on a quote', fr: 'Note d’un devis' },
  invoice_text: { en: 'Title, line or note of an invoice', fr: 'Titre, ligne ou note d’une facture' },
  invoice_client: { en: 'Name or address on an invoice', fr: 'Nom ou adresse sur une facture' },
  business_detail: { en: 'Business or payment detail', fr: 'Coordonnées d’entreprise ou de paiement' },
  work_note: { en: 'Note of the work done', fr: 'Compte rendu des travaux' },
  work_photo: { en: 'Photo of the work done', fr: 'Photo d’un compte rendu' },
  cancel_reason: { en: 'Reason for cancelling or declining', fr: 'Motif d’annulation ou de refus' },
  notifications: { en: 'Names in notifications', fr: 'Noms dans les notifications' },
} satisfies Record<string, Translated>;

export type ContentKind = keyof typeof CONTENT_KINDS;
