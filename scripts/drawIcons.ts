import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import palette from '../src/shared/theme/palette.json';
import { findBrowser } from './browser';

const ICONS = [
  // Android crops this one to a circle, so it keeps its margin and has no ground.
  { path: 'assets/mark.png', scale: 1, ground: 'transparent' },
  { path: 'assets/icon.png', scale: 1.4, ground: palette.dark.track },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, scale, ground } of ICONS) {
    const style = `body { margin: 0; overflow: hidden; background: ${ground} } svg { scale: ${scale} }`;
    await page.setContent(`<style>${style}</style>${mark}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
