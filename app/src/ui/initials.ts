/** The first letter or digit of each of a name's first two words. */
export function initials(name: string): string {
  return name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
