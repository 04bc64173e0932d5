import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { EVERYDAY_WORDS, FILLER_WORDS } from './everyday-words';

const WORD = /[\p{L}\p{N}][\p{L}\p{N}%_]*/gu;
const SIGN = /[^\p{L}\p{N}\s]/gu;
// Longer words are cut, on both sides alike: PostgreSQL refuses very long ones.
const LONGEST_WORD = 60;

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

/** What a listing is found by, as the text of a `tsvector`. */
export function listedWords(trades: Trade[], texts: string[]): string {
  const text = fold(texts.join(' '));
  const words = [...wordsIn(text), ...wordsIn(text.replaceAll(/['’-]/g, '')), ...(text.match(SIGN) ?? [])];
  return [...trades.map(tradeLexeme), ...new Set(words.map(lexeme))].join(' ');
}

/** What typed text asks for, as the text of a `tsquery`: each word must begin a listed word, or stand for a trade. */
export function wantedWords(typed: string, language: Language): string {
  const text = fold(typed);
  const words = [...new Set(text.match(WORD) ?? text.match(SIGN))];
  const described = likeliestTrades(words);
  const telling = described.length > 0 ? words.filter((word) => !fillers.has(word)) : words;
  return telling
    .map((word) => {
      const named = TRADES.filter(
        (trade) => trade.startsWith(word) || (language === 'fr' && FRENCH_NAMES[trade].startsWith(word)),
      );
      const meant = named.length === 0 && tradesThatDo(word).length > 0 ? described : named;
      return `(${[`${lexeme(word)}:*`, ...meant.map(tradeLexeme)].join('|')})`;
    })
    .join('&');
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

function fold(text: string): string {
  return text.normalize('NFKD').replaceAll(/\p{M}/gu, '').toLowerCase();
}

function lexeme(word: string): string {
  const cut = Array.from(word).slice(0, LONGEST_WORD).join('');
  return `'${cut.replaceAll(/['\\]/g, '\\$&')}'`;
}

// In capitals, which no folded word has.
function tradeLexeme(trade: Trade): string {
  return trade.toUpperCase();
}
