import { chooseFiles, importFiles, openTab } from './support/app';
import { rideFile } from './support/files';
import { drawnRoutes } from './support/map';
import { expect, test } from './support/test';

test('a screen that throws says so, leaves the other tabs working, and can be tried again', async ({
  page,
}) => {
  await importFiles(page, [rideFile()]);
  await page.evaluate(() => {
    const { DateTimeFormat } = Intl;
    globalThis.mend = () => (Intl.DateTimeFormat = DateTimeFormat);
    Intl.DateTimeFormat = function () {
      throw new Error('No calendar today');
    };
  });
  await openTab(page, 'Workouts');
  await expect(page.getByRole('alert')).toContainText('This screen could not be shown');
  await expect(page.getByRole('alert')).toContainText('No calendar today');
  await openTab(page, 'Map');
  expect(await drawnRoutes(page)).toHaveLength(1);

  await page.evaluate(() => globalThis.mend());
  await openTab(page, 'Workouts');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('workout-row')).toHaveCount(1);
});

test('an unknown address leads back to the app', async ({ page }) => {
  await page.route('/nowhere', (route) => route.fulfill({ path: 'dist/index.html' }));
  await page.goto('/nowhere');
  await page.getByRole('button', { name: 'Go to the map' }).click();
  await chooseFiles(page, [rideFile()]);
  expect(await drawnRoutes(page)).toHaveLength(1);
});
