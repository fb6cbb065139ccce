import path from 'node:path';
import { test } from '../preview';
import { EVERYDAY_SCENES } from './everydayScenes';
import { EXTREME_SCENES } from './extremeScenes';
import { FAILURE_SCENES } from './failureScenes';

const SCENES = { ...EVERYDAY_SCENES, ...EXTREME_SCENES, ...FAILURE_SCENES };
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_TIMEOUT_MS = 600;

for (const [sceneName, { query, run }] of Object.entries(SCENES)) {
  test(sceneName, async ({ page, preview }, { project }) => {
    await preview.open([query, project.metadata.query].join('&'));
    await run(preview, async name => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  });
}
