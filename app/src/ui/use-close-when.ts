import { useEffect, useEffectEvent } from 'react';

/** Closes a sheet whose question someone else has just settled. The screen behind it says what happened. */
export function useCloseWhen(isSettled: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isSettled) close();
  }, [isSettled]);
}
