import { test } from './support/fixtures';
import { doubleText, settle, tour } from './support/tour';

const LOOKS = [
  { language: 'tr', colorScheme: 'light' },
  { language: 'tr', colorScheme: 'dark' },
  { language: 'en', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
  { language: 'tr', colorScheme: 'light', size: 'narrow' },
  { language: 'tr', colorScheme: 'dark', size: 'large-text' },
];

for (const { language, colorScheme, size } of LOOKS) {
  const name = [language, colorScheme, size].filter(Boolean).join('-');
  test(name, async ({ page, saver, standIn }) => {
    await page.emulateMedia({ colorScheme });
    if (size) await page.setViewportSize({ width: 320, height: size === 'narrow' ? 640 : 1400 });
    if (size === 'large-text') await doubleText(page);
    await tour(saver, standIn, language, async (screen) => {
      await settle(page);
      await page.screenshot({ path: `.build/screenshots/${name}/${screen}.png` });
    });
  });
}
