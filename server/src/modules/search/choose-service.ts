import type { ShownService } from '@tradesman/contract/api/search';
import { LEXICONS, plainWords } from './lexicon';
import { cluesIn, type Clue } from './read-description';
import { allBegin } from './search-words';

/** A listed tradesperson has at least one. The shortest comes first. */
export type Services = [ShownService, ...ShownService[]];

const FOR_BEING_NAMED = 100;
const FOR_A_SHARED_WORD = 3;
const FOR_THE_KIND_OF_WORK = 1;

/** What a text and a service's name are compared by. */
interface Traits {
  words: string[];
  topics: Map<string, number>;
  /** Of the words that name a thing, unlike "new" or "repair". */
  stems: string[][];
  kindsOfWork: string[];
}

/** Gives a function that picks the service which fits a text best. Of several, or with none, it picks the shortest. */
export function serviceChooser(text: string, clues: Clue[]): (services: Services) => ShownService {
  const wanted = traitsOf(plainWords(text), clues);
  if (wanted.words.length === 0) return ([shortest]) => shortest;

  const fits = new Map<string, number>();
  function fitOf({ name }: ShownService): number {
    const fit = fits.get(name) ?? measureFit(wanted, name);
    fits.set(name, fit);
    return fit;
  }
  return (services) => services.reduce((best, service) => (fitOf(service) > fitOf(best) ? service : best));
}

function measureFit(wanted: Traits, name: string): number {
  const words = plainWords(name);
  const offered = traitsOf(words, cluesIn(words, { guess: false }));

  // Of "Boiler service" and "Boiler service and flush", the one that was typed in full wins.
  if (allBegin(wanted.words, words)) return FOR_BEING_NAMED + Number(words.length === wanted.words.length);

  const offeredStems = offered.stems.flat();
  const shared = wanted.stems.filter((stems) => stems.some((stem) => offeredStems.includes(stem)));
  let fit = shared.length * FOR_A_SHARED_WORD;
  for (const [topic, weight] of wanted.topics) fit += Math.min(weight, offered.topics.get(topic) ?? 0);
  const isSameKind = wanted.kindsOfWork.some((kind) => offered.kindsOfWork.includes(kind));
  return fit > 0 && isSameKind ? fit + FOR_THE_KIND_OF_WORK : fit;
}

function traitsOf(words: string[], clues: Clue[]): Traits {
  const topics = new Map<string, number>();
  for (const { topic, weight } of clues)
    if (topic) topics.set(topic, Math.max(weight, topics.get(topic) ?? 0));
  return {
    words,
    topics,
    stems: words
      .filter((word) => !LEXICONS.some(({ everydayStems, stem }) => everydayStems.has(stem(word))))
      .map((word) => LEXICONS.map(({ stem }) => stem(word))),
    kindsOfWork: words.flatMap((word) =>
      LEXICONS.flatMap(({ kindsOfWork, stem }) => kindsOfWork.get(stem(word)) ?? []),
    ),
  };
}
