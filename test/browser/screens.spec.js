// Visits every screen and sheet, empty and full. The pictures land in test-results.
import { AxeBuilder } from '@axe-core/playwright';
import { march } from '../march';
import { contrastFaults } from './contrastFaults';
import { expect, test } from './fixtures';
import { enlargeText } from './largeText';
import { layoutFaults } from './layoutFaults';
import { calendars, TOURS } from './tours';

const TOUCH_TARGET = 44;

/** Gives `inspect(name, sign)`. The sign is a text that this stop must show, so that a blank page cannot pass. */
function inspector(app, page, info) {
  const phone = page.locator('.phone');
  let count = 10;
  return async (name, sign) => {
    await expect(app.text(sign), name).toBeVisible();
    // Sheets and screens slide.
    await page.waitForTimeout(600);
    await app.text(sign).scrollIntoViewIfNeeded();
    await expect(app.text(sign), name).toBeInViewport();
    await phone.screenshot({ path: info.outputPath(`${count++} ${name}.png`) });
    const { violations } = await new AxeBuilder({ page })
      .include('.phone')
      .withTags(['wcag2a', 'wcag2aa'])
      // Contrast is checked below, and an iPhone needs no keyboard focus to scroll.
      .disableRules(['color-contrast', 'scrollable-region-focusable'])
      .analyze();
    const faults = [
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ...(await phone.evaluate(layoutFaults, TOUCH_TARGET)),
      ...(await phone.evaluate(contrastFaults)),
    ];
    expect.soft(faults, name).toEqual([]);
  };
}

const [SMALL, LARGE] = [
  { width: 375, height: 667 },
  { width: 430, height: 932 },
];
// Layout depends on the sizes and contrast on the scheme, so three phones cover both. ALL_PHONES adds the others.
const PHONES = process.env.ALL_PHONES
  ? [SMALL, LARGE].flatMap((viewport) =>
      ['light', 'dark'].flatMap((colorScheme) =>
        [1, 1.65].map((textScale) => ({ viewport, colorScheme, textScale })),
      ),
    )
  : [
      { viewport: SMALL, colorScheme: 'light', textScale: 1 },
      { viewport: LARGE, colorScheme: 'dark', textScale: 1 },
      { viewport: SMALL, colorScheme: 'dark', textScale: 1.65 },
    ];

for (const { textScale, ...phone } of PHONES) {
  test.describe(`${phone.viewport.width} wide, ${phone.colorScheme}, text ${textScale}`, () => {
    test.use(phone);
    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ app, page }, info) => {
        if (textScale !== 1) await enlargeText(page, textScale);
        await app.launch(march('02T10:00'), { calendars });
        await tour(app, page, inspector(app, page, info), textScale > 1);
      });
    }
  });
}
