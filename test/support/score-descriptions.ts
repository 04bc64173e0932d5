import { readDescription } from '@tradesman/server/modules/search/read-description';
import { readJsonLines } from './json-lines';

/** Model-written and model-labelled. */
export const OUR_DESCRIPTIONS = new URL('../rules/descriptions.jsonl', import.meta.url);

/** Each line of the file has a `text`, its `language`, the `trades` that would be right, and any `hazard`. */
export function scoreDescriptions(file: string | URL) {
  return readJsonLines(file).map(({ text, language, trades, hazard = null }) => {
    const read = readDescription(text);
    const isRight = trades.length > 0 ? trades.includes(read.trades[0]) : read.trades.length === 0;
    return { text, language, hazard, isRight, foundHazard: read.hazard };
  });
}
