import { readFileSync } from 'node:fs';

export function readJsonLines<Line = any>(file: string | URL): Line[] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
