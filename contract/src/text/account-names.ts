import type { Role } from '../rules/roles';
import type { Translated } from './language';

/** For someone who gave no name. Nothing is taken from their e-mail address, which nobody else may see. */
export const UNNAMED: Record<Role, Translated> = {
  customer: { en: 'Customer', fr: 'Client' },
  tradesperson: { en: 'Tradesperson', fr: 'Artisan' },
};

/** For someone who deleted their account. */
export const FORMER_NAME: Record<Role, Translated> = {
  customer: { en: 'Former customer', fr: 'Ancien client' },
  tradesperson: { en: 'Former tradesperson', fr: 'Ancien artisan' },
};
