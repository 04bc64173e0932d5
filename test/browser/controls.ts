import type { Locator, Page } from '@playwright/test';

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const field = (within: Page | Locator, label: string) => within.getByLabel(label, { exact: true });
