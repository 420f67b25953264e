import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession } from '../support/api';
import { fillField, pressButton } from '../support/app';
import { expectNoAxeViolations } from '../support/axe';
import { apiOrigin } from '../support/environment';
import { URL_FACTORY_BY_PAGE } from '../support/public-pages';

for (const [name, createUrl] of Object.entries(URL_FACTORY_BY_PAGE)) {
  test(`the ${name} page has no axe violations`, async ({ page }) => {
    await page.goto(await createUrl());

    await expectNoAxeViolations(page);
  });
}

test('a code typed on the home page opens its memorial', async ({ page }) => {
  const { qrSlug, fullName } = await createMemorial(await createVerifiedSession());
  await page.goto(apiOrigin);

  await fillField(page, 'Memorial code', `${qrSlug.slice(0, 5)} ${qrSlug.slice(5)}`.toLowerCase());
  await pressButton(page, 'Open memorial');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(fullName);
});
