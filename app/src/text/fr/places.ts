import type { places as english } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof english> = {
  choose: 'Choisir une adresse',
  change: 'Modifier',
  search: 'Rechercher une adresse',
  townOrAddress: 'Ville, code postal ou adresse',
  fullAddress: 'Numéro, rue et ville',
  useLocation: 'Utiliser ma position',
  myLocation: 'Ma position',
  saved: 'Adresses enregistrées',
  noSuggestions: 'Aucune suggestion pour l’instant. Essayez d’ajouter la ville.',
  useTyped: 'Utiliser l’adresse telle que saisie',
  credits: 'Données d’adresses :',
  problems: {
    denied: {
      title: 'La localisation est désactivée pour cette application',
      advice: 'Saisissez plutôt une adresse.',
    },
    unavailable: { title: 'Impossible de vous localiser', advice: 'Réessayez, ou saisissez une adresse.' },
    notFound: {
      title: 'Adresse introuvable',
      advice: 'Vérifiez l’orthographe, ou choisissez la ville la plus proche.',
    },
  },
  town: {
    label: 'Ville',
    namesakes: 'Du même nom',
    choose: 'Choisir la ville la plus proche',
    title: 'Ville la plus proche',
    search: 'Ville ou village',
    none: 'Nous ne la connaissons pas. Essayez une ville voisine plus grande.',
  },
  confirm: {
    title: 'Vérifiez l’adresse',
    line: 'Numéro et rue',
    lineNeeded: 'Saisissez le numéro et la rue.',
    pin: 'Où est la porte ?',
    pinHint: 'Zoomez et déplacez la carte pour y placer le repère. Sinon, l’itinéraire suivra l’adresse.',
    pinPlaced: 'L’itinéraire mènera à ce repère. Zoomez pour vérifier qu’il est bien sur la porte.',
    undo: 'Annuler le déplacement',
    back: 'Chercher à nouveau',
    use: 'Utiliser cette adresse',
  },
  pinOffer: { message: 'Cette porte n’est pas encore sur la carte.', action: 'La placer' },
};
