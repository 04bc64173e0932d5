import { useEffect, useState } from 'react';

const layers: ((isTopmost: boolean) => void)[] = [];

/** Whether, of the mounted components that ask, this one was mounted last. */
export function useIsTopmost(): boolean {
  const [isTopmost, setTopmost] = useState(true);
  useEffect(() => {
    layers.at(-1)?.(false);
    layers.push(setTopmost);
    return () => {
      layers.splice(layers.indexOf(setTopmost), 1);
      layers.at(-1)?.(true);
    };
  }, []);
  return isTopmost;
}
