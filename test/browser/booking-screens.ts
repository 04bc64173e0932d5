import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function timesOffered(page: Page) {
  return page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
}

/** On Booking Detail, where screen readers hear it change. */
export function expectStatus(page: Page, status: string) {
  return expect(page.getByRole('status').getByText(status, { exact: true })).toBeVisible();
}
