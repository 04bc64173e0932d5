import type { business as english } from '../en/business';
import type { Translation } from '../translation';

export const business: Translation<typeof english> = {
  profile: 'Profil et prestations',
  noProfile: 'Pas encore de profil',
  noServices: 'Aucune prestation',
  services_one: '{{count}} prestation',
  services_other: '{{count}} prestations',
  paused: 'Réservations en pause',
  availability: 'Disponibilités',
  noHours: 'Aucun horaire hebdomadaire',
  extraDates_one: 'Horaires exceptionnels sur {{count}} date',
  extraDates_other: 'Horaires exceptionnels sur {{count}} dates',
  qualifications: 'Qualifications',
  noQualifications: 'Aucune pour le moment',
  held: {
    checked_one: '{{count}} vérifiée',
    checked_other: '{{count}} vérifiées',
    self_declared: '{{count}} en attente de vérification',
    rejected_one: '{{count}} refusée',
    rejected_other: '{{count}} refusées',
    lapsed_one: '{{count}} expirée',
    lapsed_other: '{{count}} expirées',
  },
};
