import { expect } from '@playwright/test';
import { test } from './preview';

test('a long press picks a card without opening it', async ({ preview }) => {
  await preview.open('sample');

  await preview.longPressButton(/^Brussels sprouts/);

  await expect(preview.getText('1 of 2 picked')).toBeVisible();
});

test('a double tap on Save does not press the button of the next screen', async ({
  preview,
}) => {
  await preview.open('sample');
  await preview.pressButtons('New trial');
  await preview.fillInputs({ Food: 'Okra', Temperature: '200', Minutes: '12' });

  await preview.getButton('Save as draft').dblclick({ delay: 60 });
  await preview.pressButtons('Back');

  await expect(preview.getText(/^13 trials/)).toBeVisible();
});

test('an invalid form scrolls to its first invalid field', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.open();
  await preview.pressButtons('Custom trial');
  await preview.fillInputs({ Food: 'Wings', 'Source note': 'Dry rub' });
  await expect(preview.getInput('Temperature')).not.toBeInViewport();

  await preview.pressButtons('Save as draft');

  await expect(preview.getInput('Temperature')).toBeInViewport({ ratio: 1 });
});

test('a long lineage opens at the current trial', async ({ preview }) => {
  await preview.open('sample=chain');
  await preview.getCards().nth(4).click();

  await preview.pressButtons('View lineage');

  await expect(preview.getButton(/^This trial/)).toBeInViewport({ ratio: 1 });
});

test('a long lineage scrolls back to its root', async ({ page, preview }) => {
  await preview.open('sample=chain');
  await preview.getCards().first().click();
  await preview.pressButtons('View lineage');
  await preview.getButton(/^This trial/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(preview.getButton(/^Wings, 200\s°C, 10:00/)).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [50], timeout: 90_000 });
});

test('the list loads further pages while it scrolls', async ({
  page,
  preview,
}) => {
  await preview.open('sample=siblings');
  await preview.getCards().first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(preview.getButton(/^Wings, 200\s°C, 10:00/)).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [50], timeout: 90_000 });
});
