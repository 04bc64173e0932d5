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
  outsideEvent:
    'Un événement de votre agenda « {{name}} » empêche les clients de réserver ce créneau. Pour le libérer, déplacez l’événement ou marquez-le comme disponible dans cet agenda.',
  travel: '{{time}} de trajet',
  tightTravel: 'Trop juste pour {{time}} de trajet',
  free: 'Libre {{when}}',
  addHere: 'Ajouter une intervention ou une indisponibilité',
  blocked: 'Vous avez bloqué cette date',
  noHours: 'Pas d’horaires ce jour-là',
  nothing: 'Rien dans votre agenda',
};
