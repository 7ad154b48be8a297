import type { Locator, Page } from '@playwright/test';

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name });

/** Locates a sheet or a dialog by its title. */
export const getDialog = (page: Page, title: string | RegExp) =>
  page.getByRole('dialog', { name: title });
