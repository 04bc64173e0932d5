// The build covers the page with something to see while the scripts arrive: see web-page/first-paint.mts.

/** Whether the page was opened by a link to another screen, or by someone who is signed in. */
export function opensPastWelcome(): boolean {
  return document.documentElement.classList.contains('past-welcome');
}

/** Takes the cover away in the very frame that first holds a screen. */
export async function uncoverFirstScreen(): Promise<void> {
  do await new Promise(requestAnimationFrame);
  while (!document.querySelector('main'));
  document.getElementById('first-paint')?.remove();
}
