import { type Href, router } from 'expo-router';

/** A screen opened from a link has nothing behind it, so it leads to the screen that it is usually opened from. */
export function goBackOr(usualOpener: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(usualOpener);
}

export function goBack(): void {
  goBackOr('/');
}
