import type { clients as english } from '../en/clients';
import type { Translation } from '../translation';

export const clients: Translation<typeof english> = {
  title: 'Clients',
  one: 'Client',
  count_one: '{{count}} personne',
  count_other: '{{count}} personnes',
  bringThemIn: 'Ajoutez ou importez vos habitués',
  search: 'Nom, téléphone ou adresse',
  none: 'Tous vos clients au même endroit',
  noneHint:
    'Ils n’ont pas besoin de compte et ne reçoivent rien. Ceux qui réservent dans l’application s’ajoutent tout seuls.',
  noMatch: 'Aucun client ne correspond',
  noMatchHint: 'Essayez avec moins de lettres, ou ajoutez un nouveau client.',
  hasAccount: 'Réserve dans l’application',
  sharedPhone: 'D’après sa réservation',
  new: 'Nouveau client',
  save: 'Ajouter le client',
  edit: 'Modifier',
  addJob: 'Ajouter une intervention',
  jobs: 'Interventions',
  noJobs: 'Aucune pour l’instant.',
  notes: 'Notes',
  addNote: 'Ajouter une note',
  noteHint: 'Personne d’autre ne la voit.',
  gone: 'Ce client n’est plus dans votre liste',
  goneHint: 'Vous l’avez retiré, ou il a supprimé son compte.',
  removedHint: 'Vous avez retiré ce client. Une nouvelle intervention le remet dans votre liste.',
  moreFields: 'Ajouter e-mail, adresse ou note',
  fields: {
    name: 'Nom',
    phone: 'Numéro de téléphone (facultatif)',
    email: 'E-mail (facultatif)',
    addressLine: 'Adresse (facultatif)',
    note: 'Notes que personne d’autre ne voit',
  },
  contacts: {
    pick: 'Choisir dans les contacts',
    theirNumbers: 'Ses numéros',
    refused: 'Autorisez l’accès à vos contacts, ou remplissez la fiche ci-dessous.',
    failed: 'Vos contacts n’ont pas pu être ouverts. Remplissez la fiche ci-dessous.',
  },
  alike: {
    title: 'Déjà client ?',
    message:
      'Ce nom, ce numéro ou cet e-mail figure déjà dans votre liste. Si c’est la même personne, choisissez-la.',
    addAnyway: 'C’est quelqu’un d’autre',
  },
  trusted: {
    label: 'De confiance',
    hints: {
      nobody:
        'Pour confirmer aussitôt ses demandes, choisissez aussi « Les clients de confiance » dans Disponibilités.',
      trusted: 'Les demandes d’un client de confiance sont confirmées aussitôt, sans vous attendre.',
      everyone: 'Sans effet tant que toutes les demandes sont confirmées aussitôt.',
    },
  },
  merge: {
    action: 'Fusionner avec une autre fiche',
    which: 'Quelle est son autre fiche ?',
    question: 'Fusionner ces deux fiches ?',
    consequence:
      'Les coordonnées, notes, interventions et factures de la fiche « {{merged}} » passeront sur la fiche « {{kept}} ». C’est définitif.',
    withAccount:
      'Son application n’en montrera rien. Si cette personne supprime son compte, son nom et ses coordonnées en seront effacés.',
    confirm: 'Fusionner',
  },
  remove: {
    action: 'Retirer ce client',
    question: 'Retirer {{name}} ?',
    ownClient:
      'Ses coordonnées et vos notes sont effacées définitivement. Ses interventions passées restent dans votre historique.',
    customer:
      'Vos notes à son sujet sont effacées définitivement. Ses réservations restent, et ce client peut encore réserver.',
    forget: 'Oublier ce client',
    forgetQuestion: 'Oublier {{name}} ?',
    askedToBeForgotten: 'Ce client demande à être oublié',
    forgetHint:
      'Son nom, ses adresses et les descriptions disparaissent aussi, définitivement, de ses interventions et de ses factures. Les horaires et les montants restent. Enregistrez d’abord les factures à conserver.',
  },
  import: {
    open: 'Importer',
    title: 'Importer des clients',
    explanation:
      'Enregistrez vos contacts dans un fichier vCard ou CSV, puis choisissez-le ici. Vous voyez d’abord qui s’y trouve, et personne n’est ajouté deux fois.',
    sources: {
      iphone: 'iPhone',
      android: 'Android',
      google: 'Google Contacts',
      outlook: 'Outlook',
      sheet: 'Un tableur',
    },
    help: {
      iphone: 'Dans Contacts, ouvrez Listes, maintenez le doigt sur une liste et choisissez Exporter.',
      android: 'Dans Contacts, ouvrez Organiser ou Gérer les contacts, et choisissez Exporter.',
      google: 'Sur contacts.google.com, sélectionnez vos clients et choisissez Exporter.',
      outlook: 'Dans Contacts, choisissez Gérer les contacts, puis Exporter les contacts.',
      sheet:
        'Enregistrez la feuille en CSV, avec des en-têtes comme Nom, Téléphone, E-mail, Adresse et Notes.',
    },
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    cannotOpen: 'Ce fichier n’a pas pu être ouvert. Enregistrez-le sur cet appareil, puis réessayez.',
    tooLarge: 'Ce fichier dépasse {{megabytes}} Mo. Exportez-le sans les photos, ou en plusieurs parties.',
    tabs: {
      toAdd: 'Nouveaux ({{rows}})',
      skippedRows: 'Ignorés ({{rows}})',
      warnings: 'À vérifier ({{rows}})',
    },
    place: { csv: 'Ligne {{row}}', vcard: 'Fiche {{row}}' },
    unusedColumns: 'Colonnes ignorées : {{columns}}.',
    nobodyNew: 'Il n’y a personne de nouveau dans ce fichier.',
    willComplete_one: 'La fiche de {{count}} client que vous avez déjà sera complétée.',
    willComplete_other: 'Les fiches de {{count}} clients que vous avez déjà seront complétées.',
    completed_one: 'La fiche de {{count}} client a été complétée.',
    completed_other: 'Les fiches de {{count}} clients ont été complétées.',
    untickHint: 'Décochez ceux qui ne sont pas clients.',
    untickAll: 'Tout décocher',
    tickAll: 'Tout cocher',
    fillIn: 'Compléter les fiches',
    add_one: 'Ajouter {{count}} client',
    add_other: 'Ajouter {{count}} clients',
    added_one: '{{count}} client ajouté',
    added_other: '{{count}} clients ajoutés',
    seeClients: 'Voir vos clients',
  },
};
