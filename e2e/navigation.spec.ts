import { expect, test } from './support/test';

test('each tab has an address that survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Skip' }).click();
  for (const name of ['Workouts', 'Stats', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});
