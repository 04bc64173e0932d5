import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  share: 'Partager',
  copied: 'Copié, prêt à être collé',
  failed: 'Le lien n’a pas pu être partagé',
  title: 'Votre lien de réservation',
  purpose: 'Pour vos habitués, vos cartes et votre camionnette',
  qrCode: 'QR code de votre lien de réservation',
  whatItShows: 'Il montre à tous vos tarifs, vos créneaux libres et vos avis, sans rien installer.',
  shareLink: 'Partager mon lien',
  invitation: 'Vous pouvez désormais voir mes créneaux libres et réserver en ligne :',
  copy: 'Copier le lien',
  print: 'Imprimer des cartes',
  preview: 'Voir votre profil public',
  indexable: 'Figurer dans les moteurs de recherche',
  indexableHint:
    'Autorise Google et les autres à référencer votre page. Un changement peut leur prendre des semaines.',
  notBookable:
    'Votre lien fonctionne, mais personne ne peut réserver pour le moment. L’onglet Journée indique pourquoi.',
  suspended: 'Votre page est masquée tant que votre compte est suspendu.',
  none: 'Votre lien sera créé avec votre profil',
  createProfile: 'Créer votre profil',
};
