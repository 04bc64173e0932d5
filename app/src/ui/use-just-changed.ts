import { useEffect, useState } from 'react';

// Well over the gap between the two taps of someone who thinks that the first one missed.
export const SETTLE_MS = 1500;

/** True for a moment after the value changes. A control that has just come under the thumb waits that long. */
export function useJustChanged(value: string | number | null): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return undefined;
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return value !== settled;
}
