import { useEffect, useState } from 'react';
import { useHasLayers } from './layers';
import { SETTLE_MS } from './use-just-changed';

/** True for a moment after a screen opens or a sheet closes, when its main button lies where another was just tapped. */
export function useJustUncovered(): boolean {
  const isCovered = useHasLayers();
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    if (isCovered) return undefined;
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isCovered]);
  return !hasSettled;
}
