import { useEffect, useState, useSyncExternalStore } from 'react';

// Each overlay is a layer above the screens, numbered in the order of opening.
let lastNumber = 0;
const shown = new Set<number>();
const asides = new Set<number[]>();
const watchers = new Set<() => void>();

function watch(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

/** Adds an item to one of the sets above, until the returned function is called. */
function include<Item>(set: Set<Item>, item: Item): () => void {
  const tell = (): void => watchers.forEach((onChange) => onChange());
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
    isAside: useSyncExternalStore(watch, () => [...asides].flat().includes(own)),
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
  const bringBack = include(asides, [...shown]);
  try {
    return await present();
  } finally {
    bringBack();
  }
}
