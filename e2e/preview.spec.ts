import { expect, test } from '@playwright/test';

import { openPreview, waitUntilStable } from './support/preview';

test('without parameters, a logged workout survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('switch', { name: 'With bonus' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await expect(page.getByText('Next workout · Day 2')).toBeVisible();
  await waitUntilStable(page);

  await page.reload();

  await expect(page.getByText('Next workout · Day 2')).toBeVisible();
  await expect(page.getByText('Classic (bonus)')).toBeVisible();
  await expect(page.getByText('1%')).toBeVisible();
});

test('a reload resets a scenario', async ({ page }) => {
  await openPreview(page, { scenario: 'day-1' });
  await page.getByRole('button', { name: 'Mark done' }).click();
  await expect(page.getByText('Next workout · Day 2')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Next workout · Day 1')).toBeVisible();
});

test('a failing first load succeeds on Retry', async ({ page }) => {
  await openPreview(page, { startupFault: 'failingFirstLoad' });

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Choose your schedule')).toBeVisible();
});

test('the fake share downloads the file', async ({ page }) => {
  await openPreview(page, { scenario: 'day-1' });
  const download = page.waitForEvent('download');

  await page.evaluate(async () => {
    const file = { directory: 'exports', fileName: 'report.csv' } as const;
    await window.preview?.services.files.writeFile(file, 'Date');
    await window.preview?.services.sharing.shareFile(file, { mimeType: 'text/csv' });
  });

  expect((await download).suggestedFilename()).toBe('report.csv');
});

test('the fake print opens the page', async ({ page }) => {
  await openPreview(page, { scenario: 'day-1' });
  const popup = page.waitForEvent('popup');

  await page.evaluate(() => window.preview?.services.printing.printHtml('<h1>Report</h1>', 'letter'));

  await expect((await popup).getByRole('heading', { name: 'Report' })).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('the panel switches the device language', async ({ page }) => {
    await page.goto('/?scenario=day-1');

    await page.getByRole('switch', { name: 'Device language is Spanish' }).click();

    await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Perfil' })).toBeVisible();
  });

  test('a due reminder appears in the panel', async ({ page }) => {
    await page.goto('/?scenario=two-workouts');
    await page.getByText('A reminder is scheduled').waitFor();

    await page.getByRole('button', { name: '+1 day' }).click();

    await expect(page.getByRole('button', { name: 'Next workout: Day 29' })).toBeVisible();
  });
});
