// What a search of the logbook looks for, on the server and offline. The lists are written without accents.

const listOf = (words: string): Set<string> => new Set(words.split(/\s+/));

const SMALL_WORDS =
  listOf(`a an the my our this that it i we me us who what when where which how much did do does
  is was were has have had got get last time cost of to for from in on at by with and
  un une le la les de du des mon ma mes notre nos ce cet cette il je nous moi qui que quoi quand ou quel quelle
  combien ai est ete avait ont dernier derniere fois coute au aux en dans sur chez par pour avec et`);

/** "Who fitted the boiler" must find a job whose note says that it was installed. */
const WHAT_WAS_DONE =
  listOf(`fitted installed put fixed repaired mended replaced changed serviced checked built
  made done came looked worked
  pose installe mis repare depanne remplace change revise entretenu verifie construit fait refait venu venue`);

const ELISION = /^(?:qu|[cdjlmnst])['’](?=.)/i;

/** Each keeps a beginning that the word shares with its other forms. */
const ENDINGS = [
  /^(.+)['’]s$/i,
  /^(.*[aeiou]([bdgmnpt]))\2(?:ed|ing)$/i,
  /^(.*[aeiou].{2,}|.+[aeiou].)(?:ed|ing|ies)$/i,
  /^(.{2,}(?:ch|sh|ss|x))es$/i,
  /^(.+[ae]u)x$/i,
  /^(.{2,}[^s])s$/i,
];

/** The beginnings of the words that tell one job from another: "boiler" for "Who fitted the boilers?". */
export function keyWordsOf(typed: string): string {
  const words = (typed.match(/[^\s?!,.;:-]+/g) ?? []).map((word) => word.replace(ELISION, ''));
  return without(WHAT_WAS_DONE, without(SMALL_WORDS, words)).map(beginningOf).join(' ');
}

/** If nothing else was typed, these are what is meant. */
function without(list: Set<string>, words: string[]): string[] {
  const rest = words.filter((word) => !list.has(asListed(word)));
  return rest.length > 0 ? rest : words;
}

function asListed(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]s$/g, '');
}

function beginningOf(word: string): string {
  return ENDINGS.map((ending) => ending.exec(word)?.[1]).find(Boolean) ?? word;
}
