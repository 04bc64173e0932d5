import type { ErrorReport } from '@tradesman/contract/api/monitoring';

export interface Monitoring extends Pick<ErrorReport, 'platform' | 'appVersion'> {
  /**
   * Reports each error that nothing caught, until the returned function is called.
   * An error that ends the app waits a moment for the listener to finish.
   */
  watchUncaught: (listener: (error: unknown) => Promise<void>) => () => void;
}
