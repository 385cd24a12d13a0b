// Draws everything in assets/icons from the logo and the color table.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/colors';
import { LOGO } from '@/constants/logo';

const { fill, onFill, plate } = COLORS.light;
const { side, cornerRadius, edges, centerLine } = LOGO;

const tile = (radius: number): string =>
  `<rect width="${side}" height="${side}" rx="${radius}" fill="${fill}"/>`;

const road = (scale: number, lineColor: string = plate): string => `
  <g fill="none" stroke-linecap="round" transform-origin="center" transform="scale(${scale})">
    <path d="${edges.path}" stroke="${onFill}" stroke-width="${edges.width}"/>
    <path d="${centerLine.path}" stroke="${lineColor}" stroke-width="${centerLine.width}"
      stroke-dasharray="${centerLine.dashes}"/>
  </g>`;

// Android launchers may mask all but the middle 61% of an adaptive icon.
const ADAPTIVE_SCALE = 0.64;

const ICONS = [
  { name: 'icon', pixels: 1024, drawing: tile(0) + road(1) },
  { name: 'adaptive-icon', pixels: 1024, drawing: road(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', pixels: 1024, drawing: road(ADAPTIVE_SCALE, onFill) },
  { name: 'notification-icon', pixels: 96, drawing: road(1.4, onFill) },
  { name: 'splash-icon', pixels: 1024, drawing: tile(cornerRadius) + road(1) },
  { name: 'favicon', pixels: 96, drawing: tile(cornerRadius) + road(1.1) },
];

function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => existsSync(file));
  return process.env.CHROMIUM_PATH ?? onPath;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixels, drawing } of ICONS) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="0 0 ${side} ${side}" style="position: fixed; inset: 0">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
