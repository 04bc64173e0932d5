import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * Whether this screen is the one in front, a moment late. With `useIsFocused`, the screens left behind
 * would all be rendered again before the next one could show.
 */
export function useInFront(): boolean {
  const navigation = useNavigation();
  const [inFront, setInFront] = useState(() => navigation.isFocused());
  useEffect(() => {
    const update = (): void => startTransition(() => setInFront(navigation.isFocused()));
    update();
    const stops = [navigation.addListener('focus', update), navigation.addListener('blur', update)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return inFront;
}
