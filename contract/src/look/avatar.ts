import type { Tone } from './tokens';

const TONES: Tone[] = ['primary', 'waiting', 'indigo', 'good'];

export function toneOf(name: string): Tone {
  const sum = name.split('').reduce((total, unit) => total + unit.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'primary';
}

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
