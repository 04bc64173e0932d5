import { setImmediate } from 'node:timers/promises';

// A large file is worked through a few milliseconds at a time, and other requests are served in between.

const MILLISECONDS_AT_ONCE = 2;
const CHARACTERS_AT_ONCE = 16_384;
export const LINE_END = /\r{0,2}\n|\r/g;

export async function forEachInSlices<Item>(items: Item[], work: (item: Item) => void): Promise<void> {
  let pauseAt = 0;
  for (const item of items) {
    if (performance.now() > pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + MILLISECONDS_AT_ONCE;
    }
    work(item);
  }
}

/** Each slice is of whole lines, with `\n` between them and none after the last. */
export async function* slicesOf(text: string): AsyncGenerator<string> {
  const lineEnd = new RegExp(LINE_END);
  for (let start = 0; start < text.length; start = lineEnd.lastIndex || text.length) {
    await setImmediate();
    lineEnd.lastIndex = start + CHARACTERS_AT_ONCE;
    const lines = text.slice(start, lineEnd.exec(text)?.index);
    // The search may have begun in the middle of a line's ending.
    yield lines.replace(/\r{1,2}$/, '').replaceAll(LINE_END, '\n');
  }
}
