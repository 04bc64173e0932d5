import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@tradesman/contract/rules/durations';
import { UnreadableCalendar, type CalendarProblem } from '@tradesman/contract/rules/outside-calendars';
import pLimit from 'p-limit';
import type { Reading, ToRead } from './read-calendar';

const DEADLINE = 10 * SECOND;
const MAX_HEAP_MEGABYTES = 256;
const LARGE_FILE = 4_000_000;
const OUT_OF_TIME_OR_MEMORY = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

const twoAtATime = pLimit(2);
const idle: Worker[] = [];

/** Reads a calendar without holding up any request. `script` runs `calendar-thread.ts`. */
export function readInThread(script: URL, toRead: ToRead): Promise<Reading> {
  return twoAtATime(async () => {
    const thread = idle.pop() ?? startThread(script);
    const answer = await ask(thread, toRead);
    // An idle thread would hold on to the heap that a large file grew.
    if (toRead.bytes.length > LARGE_FILE) void thread.terminate();
    else rest(thread);
    if (typeof answer === 'string') throw new UnreadableCalendar(answer);
    return answer;
  });
}

/** Spares the first reading the wait for a script that is slow to load. */
export function prepareThread(script: URL): void {
  rest(startThread(script));
}

function startThread(script: URL): Worker {
  return new Worker(script, { resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES } });
}

function rest(thread: Worker): void {
  // An idle thread must not keep the process alive.
  thread.unref();
  idle.push(thread);
}

async function ask(thread: Worker, toRead: ToRead): Promise<Reading | CalendarProblem> {
  try {
    thread.postMessage(toRead);
    const [answer] = await once(thread, 'message', { signal: AbortSignal.timeout(DEADLINE) });
    return answer as Reading | CalendarProblem;
  } catch (error) {
    await thread.terminate();
    const { code = '' } = error as NodeJS.ErrnoException;
    throw OUT_OF_TIME_OR_MEMORY.includes(code) ? new UnreadableCalendar('too_many_events') : error;
  }
}
