import { test } from '@playwright/test';

import { expectNoAxeViolations } from '../support/axe';
import { visitOrderPages, visitReportPages } from '../support/staff';

test('the payment and order pages have no accessibility violations', async ({ page }) => {
  test.slow();
  await visitOrderPages(page, () => expectNoAxeViolations(page));
});

test('the report pages have no accessibility violations', async ({ page }) => {
  await visitReportPages(page, () => expectNoAxeViolations(page));
});
