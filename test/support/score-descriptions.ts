import { readFileSync } from 'node:fs';
import { readDescription } from '@tradesman/server/modules/search/read-description';

/** Model-written and model-labelled. */
export const OUR_DESCRIPTIONS = new URL('../rules/descriptions.jsonl', import.meta.url);

/** Each line of the file has a `text`, its `language`, the `trades` that would be right, and any `hazard`. */
export function scoreDescriptions(file: string | URL) {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const { text, language, trades, hazard = null } = JSON.parse(line);
      const read = readDescription(text);
      const isRight = trades.length > 0 ? trades.includes(read.trades[0]) : read.trades.length === 0;
      return { text, language, hazard, isRight, foundHazard: read.hazard };
    });
}
