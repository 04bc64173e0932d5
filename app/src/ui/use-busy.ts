import { useState } from 'react';

/** Runs an action, and says whether it is still under way. */
export function useBusy(action: (() => unknown) | undefined): [busy: boolean, run: () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  async function run(): Promise<void> {
    setBusy(true);
    try {
      await action?.();
    } finally {
      setBusy(false);
    }
  }
  return [busy, run];
}
