import type { week as english } from '../en/week';
import type { Translation } from '../translation';

export const week: Translation<typeof english> = {
  days: 'Jours de la semaine',
  today: 'Aujourd’hui',
  previous: 'Semaine précédente',
  next: 'Semaine suivante',
  goToDate: 'Aller à une date',
  jobs_one: '{{count}} intervention',
  jobs_other: '{{count}} interventions',
  allDay: 'Jour entier',
  busy: 'Indisponible',
  from: 'Agenda « {{name}} »',
  readAgo: 'lu il y a {{time}}',
  readOn: 'lu le {{when}}',
  travel: '{{time}} de trajet',
  tightTravel: 'Trop juste pour {{time}} de trajet',
  free: 'Libre {{when}}',
  addHere: 'Ajouter une intervention ou une indisponibilité',
  blocked: 'Vous avez bloqué cette date',
  noHours: 'Pas d’horaires ce jour-là',
  nothing: 'Rien dans votre agenda',
};
