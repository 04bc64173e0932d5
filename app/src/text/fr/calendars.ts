import type { calendars as english } from '../en/calendars';
import type { Translation } from '../translation';

export const calendars: Translation<typeof english> = {
  title: 'Agendas externes',
  hint: 'Bloquez les événements d’un agenda Google, Outlook ou iCloud.',
  purpose: 'Aucune réservation quand vous êtes pris',
  explanation:
    'Ajoutez un agenda Google, Outlook ou iCloud, et ses événements bloquent vos créneaux. Nous le lisons toutes les 10 minutes et n’en gardons que les horaires.',
  add: 'Ajouter un agenda',
  full: 'Vous avez {{max}} agendas. Pour en ajouter un autre, retirez-en un.',
  connected_one: '{{count}} agenda relié',
  connected_other: '{{count}} agendas reliés',
  needsAttention: 'Un agenda est à vérifier',
  feed: 'Abonnement à l’agenda',
  feedHint: 'Dans l’autre sens, voyez vos réservations dans votre propre agenda.',

  source: 'Où se trouve votre agenda',
  sources: { google: 'Google', outlook: 'Outlook', icloud: 'iCloud', file: 'Fichier' },
  help: {
    google:
      'Sur un ordinateur, ouvrez les paramètres de Google Agenda. Choisissez votre agenda, puis Intégrer l’agenda, et copiez « Adresse secrète au format iCal ».',
    outlook:
      'Dans Outlook sur le web, ouvrez Paramètres, Calendrier, puis Calendriers partagés. Publiez votre calendrier et copiez le lien ICS.',
    icloud:
      'Dans l’app Calendrier, touchez Calendriers, puis le bouton d’infos du vôtre. Activez Calendrier public, touchez Partager le lien et copiez-le.',
    file: 'Exportez votre agenda en fichier .ics. Il couvre l’année à venir, mais ignore vos modifications ultérieures.',
  },
  address: 'Adresse de l’agenda',
  addressHint: 'Elle reste secrète. Nous gardons les horaires, jamais les titres.',
  chooseFile: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  noFile: 'Choisissez d’abord un fichier.',
  cannotOpen: 'Ce fichier n’a pas pu être ouvert. Enregistrez-le sur cet appareil, puis réessayez.',
  name: 'Nom (facultatif)',
  nameExample: 'Par exemple Famille',
  allDay: 'Toujours bloquer les journées entières',
  allDayHint:
    'Google et Outlook les laissent libres. Activez pour des congés, mais pas si l’agenda contient des anniversaires.',
  save: 'Bloquer ses horaires',

  read: 'Lu {{when}}',
  fileUntil: 'Fichier, jusqu’au {{date}}',
  busyTimes_one: '{{count}} indisponibilité à venir',
  busyTimes_other: '{{count}} indisponibilités à venir',
  noBusyTimes: 'Aucune indisponibilité à venir',
  clashes_one: '{{count}} réservation en conflit',
  clashes_other: '{{count}} réservations en conflit',
  failed: 'Lecture impossible. Ses dernières plages restent bloquées.',
  newFile: {
    running_out: 'Ce fichier ne bloque rien après le {{date}}. Importez-en un plus récent.',
    zone_changed:
      'Votre fuseau horaire a changé. Réimportez le fichier pour que les journées entières soient bien placées.',
  },
  unreadable_one: '{{count}} événement n’a pas pu être lu et ne bloque rien.',
  unreadable_other: '{{count}} événements n’ont pas pu être lus et ne bloquent rien.',
  readNow: 'Relire maintenant',
  upToDate: 'L’agenda est à jour.',
  newerFile: 'Remplacer le fichier',
  remove: 'Retirer {{name}}',
  removeTitle: 'Retirer cet agenda ?',
  removeHint: 'Les clients pourront réserver ces horaires. L’agenda lui-même ne change pas.',
};
