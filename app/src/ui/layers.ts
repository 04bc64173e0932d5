import { SECOND } from '@tradesman/contract/rules/durations';
import { useEffect, useState, useSyncExternalStore } from 'react';

/** Until one of the system's screens has opened, touches still reach the app. */
export const OPENING_TIME = 2 * SECOND;

// Each overlay is a layer above the screens, numbered in the order of opening.
let lastNumber = 0;
const shown = new Set<number>();
const asides = new Set<{ layers: number[]; since: number }>();
const watchers = new Set<() => void>();

function watch(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

const tell = (): void => watchers.forEach((onChange) => onChange());

/** Adds an item to one of the sets above, until the returned function is called. */
function include<Item>(set: Set<Item>, item: Item): () => void {
  set.add(item);
  tell();
  return () => {
    set.delete(item);
    tell();
  };
}

export function useLayer(isShown: boolean): { isTopmost: boolean; isAside: boolean } {
  const [own] = useState(() => ++lastNumber);
  useEffect(() => (isShown ? include(shown, own) : undefined), [isShown, own]);
  return {
    isTopmost: useSyncExternalStore(watch, () => isShown && own >= Math.max(...shown)),
    isAside: useSyncExternalStore(watch, () => [...asides].some(({ layers }) => layers.includes(own))),
  };
}

export function useHasLayers(): boolean {
  return useSyncExternalStore(watch, () => shown.size > 0);
}

/**
 * On iOS an overlay stays above whatever the system presents, such as the camera or the share sheet.
 * This sets the open ones aside until `present` has settled.
 */
export async function overOpenSheets<Result>(present: () => Promise<Result>): Promise<Result> {
  const bringBack = include(asides, { layers: [...shown], since: Date.now() });
  try {
    return await present();
  } finally {
    bringBack();
  }
}

/**
 * For a touch on a screen, which shows that the system's has gone. Its library does not always say so: the share
 * sheet on iOS never answers if it closes along with an activity that the user has cancelled.
 */
export function bringSheetsBack(): void {
  for (const aside of asides) {
    if (Date.now() - aside.since >= OPENING_TIME && asides.delete(aside)) tell();
  }
}
