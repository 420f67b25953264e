import type { Page } from '@playwright/test';

export function getButton(page: Page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens under the current one, which stay in the document. */
export function getVisibleText(page: Page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
