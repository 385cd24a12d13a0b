// Draws everything in assets/icons from the logo and the color table.
import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/colors';
import { LOGO_VIEW_BOX, logoRoad as road, logoTile as tile } from '@/constants/logoMarkup';

import { findChromium } from './findChromium';

const { onFill } = COLORS.light;

// Android launchers may mask all but the middle 61% of an adaptive icon.
const ADAPTIVE_SCALE = 0.64;

const ICONS = [
  { name: 'icon', pixels: 1024, drawing: tile(0) + road(1) },
  { name: 'adaptive-icon', pixels: 1024, drawing: road(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', pixels: 1024, drawing: road(ADAPTIVE_SCALE, onFill) },
  { name: 'notification-icon', pixels: 96, drawing: road(1.4, onFill) },
  { name: 'splash-icon', pixels: 1024, drawing: tile() + road(1) },
  { name: 'favicon', pixels: 96, drawing: tile() + road(1.1) },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixels, drawing } of ICONS) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="${LOGO_VIEW_BOX}" style="position: fixed; inset: 0">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
