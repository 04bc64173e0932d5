import type { welcome as english } from '../en/welcome';
import type { Translation } from '../translation';

export const welcome: Translation<typeof english> = {
  headline: 'Un bon artisan, à l’heure qui vous convient',
  find: 'Comparez les artisans proches et leurs avis',
  book: 'Réservez un créneau vraiment libre',
  follow: 'Suivez l’intervention jusqu’au bout',
  lookAround: 'Découvrir sans compte',
  signUp: 'Créer un compte',
  signIn: 'Se connecter',
};
