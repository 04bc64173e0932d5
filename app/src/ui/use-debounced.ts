import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The text as it stood at the last pause in typing. */
export function useDebounced(text: string, pause = PAUSE_MS): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pause);
    return () => clearTimeout(timer);
  }, [text, pause]);
  return settled;
}
