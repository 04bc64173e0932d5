import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Que faut-il réparer ?',
  box: {
    label: 'Rechercher des travaux, une compétence ou un nom',
    placeholder: 'Robinet qui fuit, porte claquée…',
  },
  trade: 'Métier',
  understood: {
    oneTrade: 'C’est sans doute un travail pour {{first}}.',
    twoTrades: 'C’est sans doute un travail pour {{first}} ou {{second}}.',
    name: 'Recherche par nom.',
    nothing: 'Nous n’avons pas reconnu le métier. Choisissez-en un :',
    someone: {
      plumber: 'un plombier',
      mason: 'un maçon',
      electrician: 'un électricien',
      carpenter: 'un menuisier',
      painter: 'un peintre',
      locksmith: 'un serrurier',
      other: 'l’un des autres métiers',
    },
    show: {
      plumber: 'Voir les plombiers',
      mason: 'Voir les maçons',
      electrician: 'Voir les électriciens',
      carpenter: 'Voir les menuisiers',
      painter: 'Voir les peintres',
      locksmith: 'Voir les serruriers',
      other: 'Voir les autres métiers',
    },
  },
  safety: {
    gas: {
      title: 'En cas d’odeur ou de fuite de gaz',
      advice:
        'Ne touchez à aucun interrupteur et n’allumez aucune flamme. Sortez tout de suite, et appelez de l’extérieur.',
    },
    carbon_monoxide: {
      title: 'Si vous soupçonnez du monoxyde de carbone',
      advice: 'Faites sortir tout le monde à l’air libre, et appelez de l’extérieur. Ne rentrez pas.',
    },
    electrical: {
      title: 'En cas de danger électrique',
      advice:
        'Ne coupez le disjoncteur général que s’il est sec, et vous aussi. Sinon, ou en cas de feu, sortez et appelez de l’extérieur.',
    },
    call: 'Appeler le {{number}}',
    callLocalNumber:
      'Appelez le numéro d’urgence local. Depuis la plupart des mobiles, le 112 ou le 911 permet de le joindre.',
  },
  location: {
    near: 'Près de :',
    none: 'à choisir',
    title: 'Lieu de la recherche',
    question: 'Où sont les travaux ?',
    why: 'Indiquez une adresse ou une ville, ou utilisez votre position, pour voir qui y intervient.',
    choose: 'Choisir un lieu',
    change: 'Changer de lieu',
  },
  setup: {
    why: 'Enregistrez votre adresse une fois, puis réservez en quelques gestes.',
    start: 'Compléter mon profil',
    skip: 'Plus tard',
  },
  filters: {
    title: 'Filtres',
    radius: 'Rayon',
    minRating: 'Note minimale',
    anyRating: 'Toutes',
    availableThisWeek: 'Disponible cette semaine',
    checkedOnly: 'Vérifiés uniquement',
    hints: {
      availableThisWeek: 'Un créneau libre dans les 7 prochains jours',
      checkedOnly: 'Un agrément, un certificat ou une assurance vérifiés par nos soins',
    },
    clear: 'Tout effacer',
    done: 'Voir les résultats',
  },
  sort: {
    title: 'Trier par',
    distance: 'Distance',
    rating: 'Note',
    earliest: 'Délai',
    hints: {
      distance: 'Les plus proches d’abord',
      rating: 'Les mieux notés d’abord',
      earliest: 'Les premiers disponibles d’abord',
    },
  },
  view: { label: 'Affichage', list: 'Liste', map: 'Carte' },
  empty: 'Aucun artisan trouvé. Élargissez le rayon ou changez de métier.',
  widen: 'Élargir à {{km}} km',
  result: {
    new: 'Nouveau',
    checked: 'Qualification vérifiée',
    rated_one: 'Note de {{rating}} pour {{count}} avis',
    rated_other: 'Note de {{rating}} pour {{count}} avis',
    nextFree: 'Libre',
    noSlot: 'Aucun créneau libre pour le moment',
    book: 'Choisir un créneau avec {{name}}',
  },
  map: {
    results: 'Carte des résultats',
    serviceArea: 'Carte de la zone d’intervention, de {{km}} km de rayon',
    pin: 'Carte. Déplacez-la pour placer le repère sur votre porte.',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    cluster: '{{count}} artisans, voir de plus près',
    open_one: 'Voir l’artisan situé ici',
    open_other: 'Voir les {{count}} artisans situés ici',
    atPin: 'À ce repère',
    gone: 'Plus personne ici ne correspond.',
    failed: 'La carte n’a pas pu se charger : voici la liste.',
    pinFailed:
      'La carte n’a pas pu se charger, le repère reste donc en place. Vous pouvez tout de même utiliser cette adresse.',
  },
};
