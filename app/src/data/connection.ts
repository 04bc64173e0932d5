import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/device';

/** Tells the query cache when the device is online and the app is in front, so that it refetches on return. */
export function useWatchConnection(): void {
  const { network } = useDevice();
  useEffect(() => network.watchOnline((online) => onlineManager.setOnline(online)), [network]);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => watching.remove();
  }, []);
}

const watchOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
}

const watchFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

export function useAppInFront(): boolean {
  return useSyncExternalStore(watchFocus, () => focusManager.isFocused());
}
