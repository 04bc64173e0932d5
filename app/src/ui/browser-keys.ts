import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

/** Lets the keyboard reach a scroller that holds no control. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Answers the keys that people expect of a role, and that react-native-web leaves unanswered. */
export function answerKey(event: KeyboardEvent, role: Role, press: () => unknown): void {
  if (role === 'button') return;
  if (event.key === (role === 'link' ? 'Enter' : ' ')) {
    event.preventDefault();
    if (!event.repeat) press();
  }

  // Arrows only move the focus, since choosing may close a sheet or start a search.
  const step = ARROW_STEPS[event.key];
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
  if (step && group) {
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled])`)];
    choices.at((choices.indexOf(event.currentTarget as HTMLElement) + step) % choices.length)?.focus();
  }
}
