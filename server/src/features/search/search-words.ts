import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { fold } from '../places/text/words';
import { EVERYDAY_WORDS, FILLER_WORDS } from './everyday-words';

const WORD = /[\p{L}\p{N}][\p{L}\p{N}%_]*/gu;
const SIGN = /[^\p{L}\p{N}\s]/gu;

const FRENCH_NAMES: Record<Trade, string> = {
  plumber: 'plombier',
  mason: 'macon',
  electrician: 'electricien',
  carpenter: 'menuisier',
  painter: 'peintre',
  locksmith: 'serrurier',
  other: 'autre',
};

const fillers = vocabulary(FILLER_WORDS);
const everydayWords = new Map(TRADES.map((trade) => [trade, vocabulary(EVERYDAY_WORDS[trade])]));

export interface WantedWord {
  /** To look for in `listedWords`. */
  beginning: string;
  /** Having one of these trades matches too. */
  trades: Trade[];
}

/** What a listing is found by. A space before each word lets a plain text search match only beginnings. */
export function listedWords(texts: string[]): string {
  const text = fold(texts.join(' '));
  const words = [...wordsIn(text), ...wordsIn(text.replaceAll(/['’-]/g, '')), ...(text.match(SIGN) ?? [])];
  return ` ${[...new Set(words)].join(' ')}`;
}

/** The words of a search, all of which must match. The longest comes first, as the likeliest to be rare. */
export function wantedWords(typed: string, language: Language): WantedWord[] {
  const text = fold(typed);
  const words = [...new Set(text.match(WORD) ?? text.match(SIGN))].sort((a, b) => b.length - a.length);
  const described = likeliestTrades(words);
  const telling = described.length > 0 ? words.filter((word) => !fillers.has(word)) : words;
  return telling.map((word) => {
    const named = TRADES.filter(
      (trade) => trade.startsWith(word) || (language === 'fr' && FRENCH_NAMES[trade].startsWith(word)),
    );
    const isEveryday = named.length === 0 && tradesThatDo(word).length > 0;
    return { beginning: ` ${word}`, trades: isEveryday ? described : named };
  });
}

/** "Door" may mean a carpenter or a locksmith, and "door lock" means the locksmith. */
function likeliestTrades(words: string[]): Trade[] {
  const votes = words.flatMap(tradesThatDo);
  const votesFor = (trade: Trade): number => votes.filter((vote) => vote === trade).length;
  const most = Math.max(1, ...TRADES.map(votesFor));
  return TRADES.filter((trade) => votesFor(trade) === most);
}

function tradesThatDo(word: string): Trade[] {
  const forms = [word, word.replace(/[sx]$/, ''), word.replace(/(?<=h|x)es$/, '')];
  return TRADES.filter((trade) => forms.some((form) => everydayWords.get(trade)?.has(form)));
}

function vocabulary({ en, fr }: Translated): Set<string> {
  return new Set(wordsIn(fold(`${en} ${fr}`)));
}

function wordsIn(text: string): string[] {
  return text.match(WORD) ?? [];
}
