import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useInFront } from './use-in-front';

/** State that is forgotten when another screen or another app comes in front. */
export function useWhileInSight<Value>(): [Value | undefined, (value: Value | undefined) => void] {
  const inFront = useInFront();
  const [value, setValue] = useState<Value>();
  const [wasInFront, setWasInFront] = useState(inFront);
  // Not in an effect, which would render the whole screen a second time.
  const hasJustLeft = wasInFront && !inFront;
  if (wasInFront !== inFront) setWasInFront(inFront);
  if (hasJustLeft) setValue(undefined);
  useEffect(() => {
    if (!inFront) return undefined;
    const appStates = AppState.addEventListener('change', () => setValue(undefined));
    return () => appStates.remove();
  }, [inFront]);
  return [hasJustLeft ? undefined : value, setValue];
}
