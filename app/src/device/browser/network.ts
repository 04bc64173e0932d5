import type { Network } from '../network';

export const browserNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  watchOnline(onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
