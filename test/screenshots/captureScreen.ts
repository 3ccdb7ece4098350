import path from 'node:path';

import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { applyFontScale } from './applyFontScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Longer than any of the app's transitions, at 60 frames a second. */
const TRANSITION_FRAME_COUNT = 20;

/** Waits for `expectedText`, then saves the screen in the light and the dark theme. */
export async function captureScreen(app: PreviewApp, name: string, expectedText: string | RegExp) {
  await expect(app.getText(expectedText)).toBeVisible();
  const { fontScale } = test.info().project.metadata;
  if (fontScale) await applyFontScale(app.page, fontScale);
  await app.page.addStyleTag({ content: '.preview-handle { display: none }' });

  for (const colorScheme of ['dark', 'light'] as const) {
    await app.page.emulateMedia({ colorScheme });
    await app.page.evaluate(async (frameCount) => {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
        await new Promise(requestAnimationFrame);
    }, TRANSITION_FRAME_COUNT);
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}-${colorScheme}.png`),
    });
  }
  if (fontScale) await applyFontScale(app.page, 1);
}
