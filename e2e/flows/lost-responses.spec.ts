import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { submitWithLostResponse } from '../support/network';
import { fillAddress } from '../support/orders';

const FORM_BY_RESOURCE = {
  comment: {
    getRoute: (memorial) => `/memorials/${memorial.id}/comments/new`,
    getListPath: (memorial) => `/memorials/${memorial.id}/comments`,
    fieldLabel: 'Your tribute',
    fieldName: 'text',
    submitLabel: 'Send tribute',
  },
  address: {
    getRoute: () => '/addresses/new',
    getListPath: () => '/addresses',
    fillOtherFields: fillAddress,
    fieldLabel: 'Street address',
    fieldName: 'line1',
    submitLabel: 'Save address',
  },
  'cart item': {
    getRoute: () => '/products/brass-150x100',
    getListPath: () => '/cart',
    fieldLabel: 'Engraving',
    fieldName: 'engravingText',
    submitLabel: 'Add to cart',
  },
};

for (const [resource, form] of Object.entries(FORM_BY_RESOURCE)) {
  test.describe(`after the response to a new ${resource} is lost`, () => {
    let session;
    let memorial;

    test.beforeEach(async ({ page }) => {
      session = await createVerifiedSession();
      memorial = await createMemorial(session);
      await openApp(page, form.getRoute(memorial), session);
      await form.fillOtherFields?.(page);
      await fillField(page, form.fieldLabel, 'First');
      await submitWithLostResponse(page, form.submitLabel);
    });

    async function listSavedValues(page) {
      await expect(
        page.getByRole('button', { name: form.submitLabel, includeHidden: true }),
      ).toHaveCount(0);
      const { items } = await requestApi('GET', form.getListPath(memorial), { session });
      return items.map((item) => item[form.fieldName]).sort();
    }

    test('a restart and a retry create no duplicate', async ({ page }) => {
      await page.reload();

      await pressButton(page, form.submitLabel);

      expect(await listSavedValues(page)).toEqual(['First']);
    });

    test('an edit and a retry replace it', async ({ page }) => {
      await fillField(page, form.fieldLabel, 'Second');

      await pressButton(page, form.submitLabel);

      expect(await listSavedValues(page)).toEqual(['Second']);
    });

    test('dismissing the question about a restored draft creates nothing', async ({ page }) => {
      await page.reload();
      await fillField(page, form.fieldLabel, 'Second');
      await pressButton(page, form.submitLabel);

      await pressButton(page, 'Cancel');

      await pressButton(page, form.submitLabel);
      await pressButton(page, 'Yes, update it');
      expect(await listSavedValues(page)).toEqual(['Second']);
    });

    test('a restored draft that was typed over can be saved beside it', async ({ page }) => {
      await page.reload();
      await fillField(page, form.fieldLabel, 'Second');

      await pressButton(page, form.submitLabel);
      await pressButton(page, 'No, keep both');

      expect(await listSavedValues(page)).toEqual(['First', 'Second']);
    });
  });
}
