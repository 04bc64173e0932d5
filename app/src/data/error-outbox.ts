import type { ErrorReport } from '@tradesman/contract/api/monitoring';
import type { KeyValueStore } from '../device/storage';
import { failedWith, type Api } from './client';
import { entryApi } from './entry-endpoints';

const KEY = 'unsentErrors';
const MAX_WAITING = 10;
const MAX_PER_RUN = 20;

/** Reports wait on the device, since a fault may end the app, or come offline or before sign-in. Neither step fails. */
interface ErrorOutbox {
  keep: (report: ErrorReport) => Promise<void>;
  send: (api: Api) => Promise<void>;
}

export function createErrorOutbox(storage: KeyValueStore): ErrorOutbox {
  const seen = new Set<string>();
  const loading = storage
    .getItem(KEY)
    .then((stored) => JSON.parse(stored ?? '[]') as ErrorReport[])
    .catch((): ErrorReport[] => []);
  const save = (waiting: ErrorReport[]): Promise<void> =>
    storage.setItem(KEY, JSON.stringify(waiting)).catch(() => {});
  let sending = Promise.resolve();

  async function sendWaiting(api: Api): Promise<void> {
    const waiting = await loading;
    while (waiting[0]) {
      const failure = await api(entryApi.reportError, { body: waiting[0] }).catch((error: unknown) => error);
      if (failedWith(failure, 'unreachable', 'unavailable', 'unauthenticated')) return;
      waiting.shift();
      await save(waiting);
    }
  }

  return {
    async keep(report) {
      const fault = JSON.stringify(report);
      if (seen.has(fault) || seen.size >= MAX_PER_RUN) return;
      seen.add(fault);
      const waiting = await loading;
      if (waiting.length >= MAX_WAITING) return;
      waiting.push(report);
      await save(waiting);
    },
    send: (api) => (sending = sending.then(() => sendWaiting(api))),
  };
}
