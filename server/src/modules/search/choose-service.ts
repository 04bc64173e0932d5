import type { ShownService } from '@tradesman/contract/api/search';
import { LRUCache } from 'lru-cache';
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
  /** For each word that names a thing, unlike "new" or "repair": its stem in each language. */
  stems: string[][];
  kindsOfWork: string[];
}

// A page has some sixty services, and the next search nearby has the same ones.
const traitsByName = new LRUCache<string, Traits>({
  max: 10_000,
  memoMethod(name) {
    const words = plainWords(name);
    return traitsOf(words, cluesIn(words, { guess: false }));
  },
});

/** Gives a function that picks the service which fits a text best. Of several, or with none, it picks the shortest. */
export function serviceChooser(text: string, clues: Clue[]): (services: Services) => ShownService {
  const wanted = traitsOf(plainWords(text), clues);
  if (wanted.words.length === 0) return ([shortest]) => shortest;
  return (services) => {
    const fits = services.map(({ name }) => measureFit(wanted, traitsByName.memo(name)));
    return services[fits.indexOf(Math.max(...fits))] ?? services[0];
  };
}

/**
 * Gives a function that tells whether a service is the job that a text asks for, and not just the nearest on offer.
 * "Bathroom refit" is not "fix a bathroom leak", nor is "Boiler installation" a "boiler repair".
 */
export function serviceMatcher(text: string, clues: Clue[]): (service: ShownService) => boolean {
  const wanted = traitsOf(plainWords(text), clues);
  const most = Math.max(...wanted.topics.values());
  const mainTopics = [...wanted.topics.keys()].filter((topic) => wanted.topics.get(topic) === most);
  return ({ name }) => {
    const { words, topics, kindsOfWork } = traitsByName.memo(name);
    if (wanted.words.length > 0 && allBegin(wanted.words, words)) return true;
    const isOtherWork =
      kindsOfWork.length > 0 &&
      wanted.kindsOfWork.length > 0 &&
      !kindsOfWork.some((kind) => wanted.kindsOfWork.includes(kind));
    return mainTopics.length > 0 && mainTopics.every((topic) => topics.has(topic)) && !isOtherWork;
  };
}

function measureFit(wanted: Traits, offered: Traits): number {
  const { words } = offered;
  // Of "Boiler service" and "Boiler service and flush", the one that was typed in full wins.
  if (allBegin(wanted.words, words)) return FOR_BEING_NAMED + Number(words.length === wanted.words.length);

  const shared = wanted.stems.filter((stems) =>
    offered.stems.some((others) => stems.some((stem) => others.includes(stem))),
  );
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
