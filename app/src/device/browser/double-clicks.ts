/**
 * Drops the second half of a double click where it would do harm: on whatever the first half brought under the
 * pointer, such as a sheet's "Delete my account", and on a button that sends something.
 */
export function tameDoubleClicks(): void {
  let clickedFirst: Element | null = null;

  function screen(event: MouseEvent): void {
    const control = (event.target as Element).closest('[role]');
    if (event.detail < 2) {
      clickedFirst = control;
    } else if (control !== clickedFirst || control?.hasAttribute('aria-busy')) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  document.addEventListener('mousedown', screen, { capture: true });
  document.addEventListener('click', screen, { capture: true });
}
