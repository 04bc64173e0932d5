import { parentPort } from 'node:worker_threads';
import { UnreadableCalendar } from '@tradesman/contract/rules/outside-calendars';
import { readCalendar, type ToRead } from './modules/calendars/reader/read-calendar';

// The entry point of the threads that `read-in-thread.ts` starts.
parentPort?.on('message', (toRead: ToRead) => {
  try {
    parentPort?.postMessage(readCalendar(toRead));
  } catch (error) {
    if (!(error instanceof UnreadableCalendar)) throw error;
    parentPort?.postMessage(error.problem);
  }
});
