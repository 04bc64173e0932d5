import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import { LANGUAGES, type Language, type Translated } from '@tradesman/contract/text/language';
import { dictionary as englishLists } from '@zxcvbn-ts/language-en';
import { dictionary as frenchLists } from '@zxcvbn-ts/language-fr';
import { LRUCache } from 'lru-cache';
import { newStemmer } from 'snowball-stemmers';
import { fold } from '../places/text/words';
import { carpenter } from './vocabulary/carpenter';
import { ARTICLES, EVERYDAY_WORDS, KINDS_OF_WORK, SETTINGS } from './vocabulary/common-words';
import { electrician } from './vocabulary/electrician';
import type { Vocabulary } from './vocabulary/format';
import { locksmith } from './vocabulary/locksmith';
import { mason } from './vocabulary/mason';
import { other } from './vocabulary/other';
import { painter } from './vocabulary/painter';
import { plumber } from './vocabulary/plumber';

const VOCABULARY: Record<Trade, Vocabulary> = {
  plumber,
  mason,
  electrician,
  carpenter,
  painter,
  locksmith,
  other,
};

export interface Entry {
  words: string[];
  stems: string[];
  exactOnly: boolean;
  trade: Trade;
  /** Null for a name of the trade itself. */
  topic: string | null;
  weight: number;
}

/** One language's vocabulary, arranged for looking words up. */
export interface Lexicon {
  stem: (word: string) => string;
  articles: Set<string>;
  settings: Set<string>;
  /** By the stem of their first word. */
  entries: Map<string, Entry[]>;
  /** By stem. */
  kindsOfWork: Map<string, string>;
  /** The stems of the words that point to no trade. */
  everydayStems: Set<string>;
  allWords: Set<string>;
  /** Whether it holds the word in some form. */
  knows: (word: string) => boolean;
  /** The language's commonest words, on any subject. They keep "horse" from being taken for a misspelt "hose". */
  dictionary: Set<string>;
  /** What a misspelt or half-typed word may be taken for, the weightiest first. */
  guesses: string[];
}

/** Lower case, without accents or punctuation. "Won't" stays one word, and "l'eau" becomes two. */
export function plainWords(text: string): string[] {
  return (
    fold(text)
      .replaceAll("n't", 'nt')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

const [english, french] = [newStemmer('english'), newStemmer('french')];
const STEMMERS: Translated<(word: string) => string> = {
  en: (word) => english.stem(word),
  // Snowball knows this ending only by its accent.
  fr: (word) => fold(french.stem(word.replace(/ees?$/, 'ée'))),
};

const WORDS_BY_FREQUENCY: Translated<string[]> = {
  en: englishLists['commonWords-en'],
  fr: frenchLists['commonWords-fr'],
};
// Further down, the lists hold misspellings and rare names.
const DICTIONARY_SIZE = 15_000;

export const LEXICONS = LANGUAGES.map(buildLexicon);

/** Whether the vocabulary holds the word itself, or a regular form of it. "Locks" is such a word, and "Locke" is not. */
export function isListedWord(word: string): boolean {
  const forms = [
    word,
    word.replace(/(s|x|ed|ing)$/, ''),
    word.replace(/(ed|ing)$/, 'e'),
    word.replace(/(.)\1(ed|ing)$/, '$1'),
  ];
  return LEXICONS.some(({ allWords }) => forms.some((form) => allWords.has(form)));
}

function buildLexicon(language: Language): Lexicon {
  // Snowball is slow, and a word's stem is asked for several times.
  const stems = new LRUCache<string, string>({ max: 20_000, memoMethod: (word) => STEMMERS[language](word) });
  const stem = (word: string): string => stems.memo(word);
  const articles = new Set(plainWords(ARTICLES[language]));
  const everyday = [ARTICLES, SETTINGS, EVERYDAY_WORDS, ...Object.values(KINDS_OF_WORK)].flatMap((words) =>
    plainWords(words[language]),
  );

  const all = listEntries(language).map(({ text, ...meaning }): Entry => {
    const words = plainWords(text).filter((word) => !articles.has(word));
    return { ...meaning, words, stems: words.map(stem), exactOnly: text.startsWith('=') };
  });
  const entries = new Map<string, Entry[]>();
  for (const entry of all) {
    const [first = ''] = entry.stems;
    entries.set(first, [...(entries.get(first) ?? []), entry]);
  }
  const allWords = new Set([...everyday, ...all.flatMap(({ words }) => words)]);
  const allStems = new Set([
    ...everyday.map(stem),
    ...all.flatMap((entry) => (entry.exactOnly ? [] : entry.stems)),
  ]);

  return {
    stem,
    articles,
    settings: new Set(plainWords(SETTINGS[language])),
    entries,
    kindsOfWork: new Map(
      Object.entries(KINDS_OF_WORK).flatMap(([kind, words]) =>
        plainWords(words[language]).map((word) => [stem(word), kind]),
      ),
    ),
    everydayStems: new Set(everyday.map(stem)),
    allWords,
    knows: (word) => allWords.has(word) || allWords.has(word.replace(/s$/, '')) || allStems.has(stem(word)),
    dictionary: new Set(WORDS_BY_FREQUENCY[language].slice(0, DICTIONARY_SIZE).map(fold)),
    guesses: all
      .filter(({ words, weight }) => words.length === 1 && weight >= 2)
      .sort((a, b) => b.weight - a.weight)
      .flatMap(({ words }) => words),
  };
}

function listEntries(language: Language): (Pick<Entry, 'trade' | 'topic' | 'weight'> & { text: string })[] {
  return TRADES.flatMap((trade) =>
    Object.entries(VOCABULARY[trade]).flatMap(([topic, byLanguage]) =>
      Object.entries(byLanguage[language]).flatMap(([weight, list]) =>
        list.split(/,\s*/).map((text) => ({
          text,
          trade,
          topic: topic === 'trade' ? null : `${trade} ${topic}`,
          weight: Number(weight),
        })),
      ),
    ),
  );
}
