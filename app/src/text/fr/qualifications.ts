import type { qualifications as english } from '../en/qualifications';
import type { Translation } from '../translation';

export const qualifications: Translation<typeof english> = {
  title: 'Qualifications',
  none: 'Aucune qualification',
  noneHint:
    'Ajoutez un agrément, un certificat ou une assurance. Après notre vérification, un badge vous distingue dans la recherche.',
  add: 'Ajouter une qualification',
  edit: 'Modifier la qualification',
  kind: 'Type',
  kinds: { licence: 'Agrément', certificate: 'Certificat', insurance: 'Assurance' },
  name: 'Intitulé',
  namePlaceholder: 'Certificat gaz',
  issuer: 'Organisme',
  number: 'Numéro',
  photo: 'Photo du document',
  private: 'Le numéro et la photo ne sont visibles que de vous et des personnes qui les vérifient.',
  expiry: 'Date d’expiration',
  expiryMonth: 'Mois et année',
  neverExpires: 'Sans date d’expiration',
  validUntil: 'Valable jusqu’au {{date}}',
  editClearsCheck: 'Toute modification annule la vérification, jusqu’à notre prochain examen.',
  renameClearsCheck:
    'Changer de nom annule la vérification de vos qualifications, jusqu’à notre prochain examen.',
  status: {
    self_declared: 'Déclarée, en attente de vérification',
    checked: 'Vérifiée le {{date}}',
    rejected: 'Refusée',
    lapsed: 'Expirée',
  },
  lapsesSoon: 'Elle disparaîtra de votre profil après le {{date}}. Ajoutez son renouvellement d’ici là.',
  hidden: 'Les clients ne la voient plus. Modifiez-la pour la faire vérifier de nouveau.',
  withheld: 'Les clients la verront une fois que nous l’aurons vérifiée.',
  shownChecked: '{{title}}, document vérifié le {{date}}',
  shownDeclared: '{{title}}, sur déclaration de l’artisan',
  removeTitle: 'Retirer {{title}} ?',
  removeHint: 'Sa photo et sa vérification seront supprimées.',
};
