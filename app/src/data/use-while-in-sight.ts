import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useInFront } from './use-in-front';

/** State that is forgotten when another screen or another app comes in front. */
export function useWhileInSight<Value>(): [Value | undefined, (value: Value | undefined) => void] {
  const inFront = useInFront();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (!inFront) return undefined;
    const appStates = AppState.addEventListener('change', () => setValue(undefined));
    return () => {
      appStates.remove();
      setValue(undefined);
    };
  }, [inFront]);
  return [value, setValue];
}
