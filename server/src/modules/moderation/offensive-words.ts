import naughtyWords from 'naughty-words';

// Entries of the list that also have an honest use, in either language. Reports deal with their other uses.
const TRADE_TALK = `
  bastard, bastardo, black cock, blow job, bung hole, bunghole, butt, cock, cocks, deep throat, double penetration,
  fecal, figging, fingering, giant cock, golden shower, brown showers, yellow showers, hand job, hard core, hardcore,
  humping, jack off, jerk off, kinky, knobbing, nipple, nipples, nude, pegging, pissing, rimming, scat, scissoring,
  smut, snatch, spread legs, strap on, suck, sucks, throating, tight white, tongue in a, topless, vibrator,
  white power, bander, bitte, bourré, bourrée, branler, caca, chiottes, cul, étron, gerbe, gerber, gueule, pédale,
  péter, pipi, pisser, ramoner, rape, suce, tapette, tringler, trique`;
const EVERYDAY = `
  ass, barely legal, big black, big knockers, bite, cornhole, dirty pillows, domination, escort, fag, girl on,
  girl on top, god damn, grope, how to kill, huge fat, jelly donut, make me come, poof, s&m, sex, sexual, sexually,
  sexuality, shrimping, snowballing, spic, swastika, taste my, tied up, tit, tits, undressing, voyeur, xx, xxx,
  baiser, bordel, chatte, con, déconne, déconner, folle, jouir, ménage à trois, meuf, tanche`;
const NAMES_AND_PLACES = `
  boner, chiers, coon, coons, cum, cumming, dick, felch, guro, hooker, intercourse, lolita, mong, mr hands, negro,
  nègre, nutten, poon, quim, santorum, semen, shota, skeet, swinger`;
// Only its accent tells the French for botched work from an insult.
const BOTCHED = /^salopés?$/iu;

// Common abuse that the list lacks.
const MISSING = `
  bellend, cocksucker, dickhead, fucked, fucker, fuckwit, knobhead, motherfucking, piss off, rape you, shithead,
  suck my cock, suck my dick, wanker, you bastard, bougnoule, enculer, espèce de con, gros con, pauvre con,
  sale bâtard, sale con, sale nègre, salopard, ta gueule, tarlouze, te niquer, youpin`;

// A mark of punctuation is a word of its own, so that no phrase is read across it.
const WORD = /[\p{L}\p{M}\p{N}\p{Cf}@$]+|[^\s'’_-]/gu;
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', '@': 'a', $: 's' };

/** Sees through case, accents, hidden characters, "sh1t" and "shiiit". */
function plain(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll(/[013@$]/g, (sign) => LOOKALIKES[sign] ?? sign)
    .replaceAll(/(.)\1{2,}/gu, '$1');
}

export function plainWords(text: string): string {
  return (text.match(WORD) ?? []).map(plain).join(' ');
}

const honest = new Set([TRADE_TALK, EVERYDAY, NAMES_AND_PLACES].join().split(',').map(plainWords));
const offensive = new Set(
  [...naughtyWords.en, ...naughtyWords.fr, ...MISSING.split(',')]
    .map(plainWords)
    .filter((key) => !honest.has(key))
    .flatMap((key) => (honest.has(`${key}s`) ? [key] : [key, `${key}s`])),
);
const LONGEST_PHRASE = Math.max(...[...offensive].map((key) => key.split(' ').length));

/** The first offensive word or phrase, as it was typed. Only whole words count, so Scunthorpe is a town. */
export function findOffensiveWord(text: string): string | undefined {
  const words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    key: plain(word),
    start: index,
    end: index + word.length,
  }));
  for (const [first, { start }] of words.entries()) {
    let phrase = '';
    for (const { key, end } of words.slice(first, first + LONGEST_PHRASE)) {
      phrase += phrase ? ` ${key}` : key;
      if (offensive.has(phrase) && !BOTCHED.test(text.slice(start, end))) return text.slice(start, end);
    }
  }
  return undefined;
}
