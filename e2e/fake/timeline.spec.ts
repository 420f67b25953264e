import { expect } from '@playwright/test';

import { fillField, pressButton } from '../support/app';
import { test } from './fixtures';
import { getButton } from './locators';

test.beforeEach(({ memorial, openAppAs }) =>
  openAppAs('margaret', `/memorials/${memorial.id}/edit?step=timeline`),
);

test('an event is edited, then deleted', async ({ page, driver }) => {
  await pressButton(page, 'Edit Married');
  await fillField(page, 'Title', 'Married Samuel');
  await driver.submitRequest('update_timeline_event', ['Save event']);

  await driver.submitRequest('delete_timeline_event', ['Delete Married Samuel', 'Delete event']);

  await expect(page.getByText('Event deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Married Samuel' })).toBeHidden();
});

test('an event moves up', async ({ page, driver, memorial }) => {
  const moveButton = getButton(page, 'Move Married up');

  await driver.submitRequest('move_timeline_event', ['Move Married up'], {
    // The new order is shown before the response, so a second tap would move the other event.
    clickCount: 1,
    progress: moveButton.and(page.getByRole('button', { disabled: true })),
  });

  await expect(moveButton).toBeDisabled();
  expect(memorial.timelineEvents[0].title).toBe('Married');
});
