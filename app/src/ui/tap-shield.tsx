import { type ReactNode, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { space } from './tokens';
import { SETTLE_MS } from './use-just-changed';

// A second tap on a sheet's button, or a screen's main one, would reach whatever lies there once that has closed, which
// may send a request. So that spot takes no tap for a moment, while the rest of the screen works at once.

/** A thumb lands this near to where it just was. */
const REACH = space(8);

interface Spot {
  left: number;
  top: number;
}

let lastTapped: Spot | undefined;
let shielded: Spot | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function watch(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

function shield(spot: Spot | undefined): void {
  shielded = spot;
  for (const onChange of watchers) onChange();
}

/** For `onStartShouldSetResponderCapture`. It leaves the tap to whatever was tapped. */
export function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  lastTapped = { left: pageX - REACH, top: pageY - REACH };
  return false;
}

/** The same, for a part whose taps need no shield. */
export function forgetTap(): false {
  lastTapped = undefined;
  return false;
}

export function shieldLastTap(): void {
  if (!lastTapped) return;
  shield(lastTapped);
  lastTapped = undefined;
  clearTimeout(timer);
  timer = setTimeout(() => shield(undefined), SETTLE_MS);
}

/** There is one at a time: in the topmost overlay, or else over the screens. */
export function TapShield(): ReactNode {
  const spot = useSyncExternalStore(watch, () => shielded);
  if (!spot) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
