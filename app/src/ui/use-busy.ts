import { useState } from 'react';

/** Runs an action, and says whether it is still under way. */
export function useBusy<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
): [busy: boolean, run: (...args: Args) => Promise<void>] {
  const [busy, setBusy] = useState(false);
  async function run(...args: Args): Promise<void> {
    setBusy(true);
    try {
      await action?.(...args);
    } finally {
      setBusy(false);
    }
  }
  return [busy, run];
}
