import type { Translated } from '@tradesman/contract/text/language';
import type { City } from './cities';

const both = (en: string, fr: string): Translated => ({ en, fr });

/** What a pleased customer says of each service. */
// prettier-ignore
const RESULTS: Record<string, Translated> = {
  'Fix a leak': both('Found the leak in ten minutes, and not a drop since.', 'Fuite trouvée en dix minutes, plus une goutte depuis.'),
  'Boiler service': both('The boiler has never been so quiet.', 'La chaudière n’a jamais été aussi silencieuse.'),
  'Unblock a drain': both('The shower finally drains as it should.', 'La douche s’écoule enfin normalement.'),
  'Site visit and quote': both('Told us plainly which wall could go.', 'On sait enfin quel mur peut être abattu.'),
  'Repair a crack': both('You cannot tell where the crack was.', 'On ne devine même plus la fissure.'),
  'Repoint a wall': both('The new mortar matches the old perfectly.', 'Les nouveaux joints se fondent dans les anciens.'),
  'Fit a socket': both('A socket just where we need it, with no cable in sight.', 'Une prise au bon endroit, sans câble apparent.'),
  'Find a fault': both('Traced the fault to one loose wire.', 'La panne venait d’un simple fil desserré.'),
  'Safety inspection': both('Tested every circuit and labelled the fuse box.', 'Chaque circuit a été testé, et le tableau étiqueté.'),
  'Ease a door': both('The door now shuts with one finger.', 'La porte se ferme désormais d’un doigt.'),
  'Put up shelves': both('Level shelves on a very crooked wall.', 'Des étagères bien droites sur un mur qui ne l’est pas.'),
  'Repair a floor': both('Not one creak left in the hall.', 'Le parquet de l’entrée ne grince plus du tout.'),
  'Colour advice and quote': both('Talked us out of a yellow that we would have regretted.', 'On a évité un jaune qu’on aurait regretté.'),
  'Touch up a wall': both('The stain has gone, and the colour is an exact match.', 'La tache a disparu, et le raccord est invisible.'),
  'Paint a small room': both('Crisp edges, and not a spot on the floor.', 'Des finitions nettes, pas une goutte sur le sol.'),
  'Open a door': both('Had the door open without a scratch.', 'Porte ouverte sans une égratignure.'),
  'Change a lock': both('A new lock and three keys within the hour.', 'Serrure neuve et trois clés en moins d’une heure.'),
  'Security check': both('Showed us the weak spots and sold us nothing needless.', 'Les points faibles repérés, sans vente forcée.'),
  'Odd jobs': both('Got through a list that had waited two years.', 'Une liste qui traînait depuis deux ans, réglée d’un coup.'),
  'Assemble furniture': both('The wardrobe is up, with no screws left over.', 'Armoire montée, et pas une vis en trop.'),
  'Clear the gutters': both('It poured the next day and nothing overflowed.', 'Gros orage le lendemain, et rien n’a débordé.'),
};

// prettier-ignore
const THANKS = [
  both('Thank you, it was a pleasure.', 'Merci, c’était un plaisir.'),
  both('Thanks for taking the time to write, and for the coffee.', 'Merci pour votre avis, et pour le café.'),
  both('Much appreciated. You know where to find us.', 'Merci de votre confiance, et à bientôt.'),
];

// prettier-ignore
const APOLOGIES = [
  both('You are right, and I am sorry. We have changed how we plan the day.', 'Vous avez raison, toutes nos excuses. Nous avons revu notre organisation.'),
  both('That is not how we like to work. Write to me and I will put it right.', 'Ce n’est pas dans nos habitudes. Écrivez-moi, nous trouverons une solution.'),
];

// prettier-ignore
export const VERDICTS = [
  { stars: 5, weight: 30, remarks: [
    both('On time, tidy, and cost what was quoted.', 'Ponctuel, soigneux, et le prix annoncé a été tenu.'),
    both('Explained everything without any jargon.', 'Tout a été expliqué simplement, sans jargon.'),
    both('We have already booked the next job.', 'Nous avons déjà repris rendez-vous.'),
    both('Left the place cleaner than it was.', 'Tout était plus propre qu’à son arrivée.'),
    both('Very patient with my elderly mother.', 'Beaucoup de patience avec ma mère âgée.'),
    both('I have passed the name on to the neighbours.', 'J’ai donné ses coordonnées à tout l’immeuble.'),
    both('Five floors, no lift, and still smiling.', 'Cinq étages sans ascenseur, et toujours le sourire.'),
    both('First class.', 'Rien à redire.'),
    both('Confirmed within minutes and wrote before setting off.', 'Réponse en quelques minutes, et un message avant d’arriver.'),
  ] },
  { stars: 4, weight: 11, remarks: [
    both('Good work, though it took longer than planned.', 'Bon travail, un peu plus long que prévu.'),
    both('Not the cheapest, but worth it.', 'Pas le moins cher, mais la qualité est là.'),
    both('A quarter of an hour late, with a message to say so.', 'Un quart d’heure de retard, mais nous étions prévenus.'),
    both('Only a little dust to sweep up afterwards.', 'Juste un peu de poussière à balayer ensuite.'),
  ] },
  { stars: 3, weight: 3, remarks: [
    both('The job is done, but we were left to clean up.', 'Le travail est fait, mais le ménage était pour nous.'),
    both('Fine in the end. It felt rushed.', 'Correct au final, mais un peu expédié.'),
  ] },
  { stars: 2, weight: 1, remarks: [
    both('Came an hour late, without the right tools.', 'Une heure de retard, et sans le bon matériel.'),
    both('Cost far more than we were led to expect.', 'Bien plus cher que ce qu’on nous avait laissé entendre.'),
  ] },
];

/** A review in the city's language that repeats no sentence of the `latest`, and what the tradesperson might reply. */
export function opinionOf(
  { faker: { helpers }, language }: City,
  serviceName: string,
  latest: { comment?: string | null }[],
): { stars: number; comment: string | null; reply: string } {
  const { stars, remarks } = helpers.weightedArrayElement(VERDICTS.map((value) => ({ ...value, value })));
  const isFresh = (sentence?: Translated): boolean =>
    !!sentence && !latest.some(({ comment }) => comment?.includes(sentence[language]));
  const [remark, another] = helpers.shuffle(remarks.filter(isFresh));
  const result = [RESULTS[serviceName]].find(isFresh);
  const isPleased = stars >= 4;
  const sentences = isPleased
    ? helpers.arrayElement([
        [result, remark],
        [result, remark],
        [result, remark, another],
        [remark, result],
        [remark],
        [],
      ])
    : [remark];
  return {
    stars,
    comment: sentences.flatMap((sentence) => sentence?.[language] ?? []).join(' ') || null,
    reply: helpers.arrayElement(isPleased ? THANKS : APOLOGIES)[language],
  };
}
