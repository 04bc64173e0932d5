import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { goBack } from './go-back';

/** Covers the ways out that the router cannot stop: a reload, closing the tab, and the browser's own Back. */
export function useBrowserExits(guarded: boolean): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !guarded) return;
    const guarding = new AbortController();
    const { signal } = guarding;
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if (inFront && 'navigation' in window) navigation.addEventListener('navigate', goBackInApp, { signal });
    return () => guarding.abort();
  }, [guarded, inFront]);
}

function goBackInApp(event: NavigateEvent): void {
  const isBack =
    event.navigationType === 'traverse' && event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (!isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  goBack();
}
