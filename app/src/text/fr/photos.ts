import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  photos: 'Photos',
  add: 'Ajouter une photo',
  addShort: 'Ajouter',
  upTo: '{{max}} au plus',
  nth: 'Photo {{number}} sur {{total}}',
  removeNth: 'Retirer la photo {{number}}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  notLoaded: 'Impossible de charger cette photo.',
  preparing: 'Préparation…',
  sending: 'Envoi de la photo',
  retry: 'Réessayer d’envoyer cette photo',
  drop: 'Ne pas envoyer cette photo',
  notSent: 'Une photo n’a pas été envoyée : réessayez ou retirez-la. {{cause}}',
  leftOut_one: 'Faute de place, {{count}} photo n’a pas été ajoutée.',
  leftOut_other: 'Faute de place, {{count}} photos n’ont pas été ajoutées.',
  sources: { camera: 'Prendre une photo', library: 'Choisir parmi vos photos' },
  problems: {
    heic: 'Ce navigateur ne lit pas les photos HEIC. Enregistrez-la en JPEG, puis ajoutez-la de nouveau.',
    unreadable: 'Ce fichier n’est pas une photo, ou il est endommagé. Choisissez un JPEG ou un PNG.',
    cameraRefused: 'Autorisez l’accès à l’appareil photo dans les réglages du téléphone, puis réessayez.',
    libraryRefused: 'Autorisez l’accès à vos photos dans les réglages du téléphone, puis réessayez.',
    noCamera: 'Impossible d’ouvrir l’appareil photo. Choisissez plutôt parmi vos photos.',
  },
  removal: {
    title: 'Retirer cette photo ?',
    message: 'Elle sera supprimée de votre profil.',
    confirm: 'Retirer la photo',
  },
  deletion: {
    action: 'Supprimer la photo',
    title: 'Supprimer cette photo ?',
    message: 'Elle sera supprimée définitivement, pour vous comme pour ses destinataires.',
  },
  profile: {
    label: 'Photo de profil',
    add: 'Ajouter une photo de profil',
    change: 'Changer de photo',
    remove: 'Retirer',
    removeInFull: 'Retirer la photo de profil',
  },
  pastWork: {
    title: 'Réalisations',
    hint: 'Jusqu’à {{max}} photos, visibles de tous. Demandez l’accord du client avant de montrer son logement.',
  },
};
