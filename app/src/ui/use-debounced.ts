import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The text as it stood at the last pause in typing. */
export function useDebounced(text: string): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
