const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Whether the words differ by at most `typos` letters added, dropped, changed or swapped. */
export function isWithinTypos(one: string, other: string, typos: number): boolean {
  if (Math.abs(one.length - other.length) > typos) return false;
  if (typos === 0 || one === other) return one === other;
  let at = 0;
  while (one[at] === other[at]) at += 1;
  const restFits = (skipOne: number, skipOther: number): boolean =>
    isWithinTypos(one.slice(at + skipOne), other.slice(at + skipOther), typos - 1);
  const isSwap = one[at] === other[at + 1] && one[at + 1] === other[at];
  return restFits(1, 0) || restFits(0, 1) || restFits(1, 1) || (isSwap && restFits(2, 2));
}

/** Every word that differs by one typo among the first `letters` letters. */
export function earlyTyposOf(word: string, letters: number): string[] {
  const variants: string[] = [];
  for (let at = 0; at < letters && at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    variants.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) variants.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return variants;
}

export const SHORTEST_WITH_TWO_TYPOS = 8;
