import type { day as english } from '../en/day';
import type { Translation } from '../translation';

export const day: Translation<typeof english> = {
  title: 'Votre journée',
  requests_one: '{{count}} demande',
  requests_other: '{{count}} demandes',
  manyRequests: 'Plus de {{shown}} demandes',
  moreRequests: 'Afficher plus de demandes',
  showAll: 'Tout afficher',
  showFewer: 'Réduire',
  request: {
    booked: {
      never: 'nouveau client',
      once: 'a déjà réservé une fois',
      twice: 'a déjà réservé deux fois',
      often: 'a déjà réservé {{times}} fois',
    },
    fromJob: 'à {{away}} du RDV de {{time}}',
    byJob: 'près du RDV de {{time}}',
  },
  next: {
    plain: 'À suivre',
    leaveBy: 'Départ avant {{time}}',
    leaveNow: 'Partez maintenant',
    notStarted: 'À commencer',
  },
  sections: {
    earlier: 'À clôturer',
    today: 'Aujourd’hui',
    laterToday: 'Suite de la journée',
    alsoToday: 'Aussi aujourd’hui',
    nothingElse: 'Rien d’autre aujourd’hui',
    later: 'À venir',
  },
  empty: 'Aucune intervention confirmée',
  bookable: 'Les clients peuvent vous trouver et réserver',
  seeProfile: 'Voir votre profil public',
  emptyHint: 'Les demandes arrivent ici et se confirment d’un geste.',
  editProfile: 'Profil et prestations',
  availability: 'Disponibilités',
  onMyWay: {
    action: 'J’arrive',
    earlyTitle: 'Vous partez déjà ?',
    earlyMessage: 'Cette intervention est prévue le {{when}}. {{name}} saura que vous êtes déjà en route.',
    confirm: 'Prévenir le client',
    earlyOwn: 'Cette intervention est prévue le {{when}}.',
    confirmOwn: 'Partir maintenant',
  },
  late: {
    action: 'J’ai du retard',
    title: 'Annoncer un retard',
    explanation:
      'Chaque client concerné reçoit votre heure d’arrivée chez lui, trajets et rangement compris.',
    job: 'En retard pour',
    arrival: 'Je pense arriver à',
    onTime: 'À l’heure',
    whoIsTold: 'Clients à prévenir',
    notTold: 'Client direct, à prévenir vous-même',
    save: 'Enregistrer la nouvelle heure',
    saved: 'La nouvelle heure est enregistrée.',
    done: 'C’est fait',
    chooseTime: 'Choisissez une heure',
    tell_one: 'Prévenir {{count}} client',
    tell_other: 'Prévenir {{count}} clients',
    told_one: '{{count}} client a été prévenu.',
    told_other: '{{count}} clients ont été prévenus.',
  },
  correct: {
    title: 'Vous avez commencé plus tôt qu’annoncé',
    offer_one: '{{count}} client suivant compte encore sur le retard annoncé.',
    offer_other: '{{count}} clients suivants comptent encore sur le retard annoncé.',
    action: 'Corriger les horaires',
    dismiss: 'Garder les horaires annoncés',
  },
  arrival: {
    expected: 'Arrivée prévue à {{time}}',
    onTheWay: 'En route',
    customer: {
      late: '{{name}} a du retard et pense arriver à {{time}}.',
      setOff: '{{name}} est en route depuis {{time}}.',
    },
    ownJob: { late: 'Vous pensez arriver à {{time}}.', setOff: 'Vous êtes en route depuis {{time}}.' },
    tradesperson: {
      late: '{{name}} vous attend désormais à {{time}}.',
      setOff: '{{name}} sait depuis {{time}} que vous êtes en route.',
    },
  },
  calendar: {
    add: 'Ajouter à mon agenda',
    cannotAdd:
      'Impossible d’ouvrir votre agenda. Vérifiez que vous en avez un et que cette application y a accès.',
  },
  feed: {
    title: 'Abonnement à l’agenda',
    purpose: 'Vos réservations dans votre agenda',
    explanation:
      'Abonnez-vous à un lien privé pour voir vos réservations dans votre agenda. Certains agendas mettent jusqu’à un jour à afficher un changement.',
    caution:
      'Quiconque a ce lien peut lire les horaires, noms, adresses et descriptions de vos réservations. Changer de mot de passe le désactive.',
    create: 'Créer mon lien',
    link: 'Votre lien privé',
    linkHint:
      'Il ne sera plus affiché. Dans Google Agenda ou Outlook, ajoutez un agenda à partir d’une URL et collez-le.',
    copy: 'Copier le lien',
    copied: 'Lien copié.',
    cannotCopy: 'Impossible de copier le lien. Sélectionnez-le pour le copier.',
    subscribe: 'Ouvrir dans mon agenda',
    cannotSubscribe: 'Aucune application de cet appareil ne gère les abonnements. Copiez plutôt le lien.',
    on: 'Votre abonnement est actif, avec un lien créé le {{date}}. Si vous l’avez perdu ou partagé, remplacez-le.',
    consequence:
      'Le lien actuel cesse aussitôt de fonctionner, et les agendas abonnés ne sont plus mis à jour.',
    replace: { action: 'Remplacer le lien', title: 'Remplacer le lien ?', confirm: 'Remplacer' },
    turnOff: { action: 'Désactiver l’abonnement', title: 'Désactiver l’abonnement ?', confirm: 'Désactiver' },
  },
};
