import { expect } from '@playwright/test';
import { test, type Preview } from './preview';

async function saveFirstTrial(preview: Preview): Promise<void> {
  await preview.pressButtons('Custom trial');
  await preview.fillInputs({
    Food: 'Wings',
    Temperature: '200',
    Minutes: '22',
    Seconds: '00',
  });
  await preview.pressButtons('Save as draft');
}

test('a scored trial is found again after a reload', async ({
  page,
  preview,
}) => {
  await preview.open();
  await saveFirstTrial(preview);
  await preview.completeTrial(5, 5, 4);

  await page.reload();
  await preview.fillInputs({ 'Search food or appliance': 'wing' });

  await expect(preview.getCards()).toHaveText([
    /^WingsCompleted.*200\s°C22:00Browning5Crispness5Center4$/,
  ]);
});

test('clone, change, score, compare, prefer, delete and follow the lineage', async ({
  page,
  preview,
}) => {
  await preview.open();
  await saveFirstTrial(preview);
  await preview.completeTrial(3, 3, 3);
  for (const temperature of ['195', '190']) {
    await preview.pressButtons('Clone');
    await preview.fillInputs({ Temperature: temperature });
    await preview.pressButtons('Save as draft');
    await preview.completeTrial(5, 5, 4);
  }

  await preview.pressButtons('Compare with…', /^Wings, 200/);
  await expect(preview.getText('−10 °C')).toBeVisible();
  await preview.pressButtons('Back', 'Mark preferred');
  await expect(preview.getText('Preferred')).toBeVisible();
  await preview.pressButtons(
    'View lineage',
    /^Wings, 195/,
    'Delete',
    'Delete trial',
  );

  await expect(preview.getText('earlier trial deleted')).toBeVisible();
  await expect(page.getByTestId('lineage-node')).toHaveText([
    /200\s°C/,
    /This trial.*Temp 200→190\s°C/,
  ]);
});

test('the app works offline and makes no request after it has loaded', async ({
  context,
  preview,
}) => {
  await preview.open();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', request => requestedUrls.push(request.url()));

  await saveFirstTrial(preview);
  await preview.completeTrial(5, 5, 4);
  await preview.pressButtons('Clone');
  await preview.fillInputs({ Minutes: '24' });
  await preview.pressButtons('Save as draft', 'Compare with…', /^Wings/);

  await expect(preview.getText('+2:00')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('a form is continued after a reload in mid-entry', async ({ preview }) => {
  await preview.open();
  await preview.pressButtons('Custom trial');
  await preview.fillInputs({ Food: 'Wings', Temperature: '18' });

  await preview.reloadAfterSnapshot();
  await preview.pressButtons('Continue');

  await expect(preview.getInput('Food')).toHaveValue('Wings');
  await expect(preview.getInput('Temperature')).toHaveValue('18');
});
