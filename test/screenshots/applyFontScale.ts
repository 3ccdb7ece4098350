import type { Page } from '@playwright/test';

/** The browser ignores the `maxFontSizeMultiplier` of the labels in bars. */
const BAR_MAX_FONT_SCALE = 1.15;

/** Approximates Android's font scale, which the browser lacks, by scaling the text rules of the style sheet. */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.addStyleTag({
    content: `:root { --font-scale: ${fontScale} } [role=toolbar], [role=tablist] { --font-scale: ${Math.min(fontScale, BAR_MAX_FONT_SCALE)} }`,
  });
  await page.evaluate(() => {
    for (const { style } of document.querySelector<HTMLStyleElement>('#react-native-stylesheet').sheet
      .cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px'))
          style[property] = `calc(var(--font-scale) * ${style[property]})`;
      }
    }
  });
}
