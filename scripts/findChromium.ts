import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

/** The browser that CHROMIUM_PATH names, or one on PATH, or Playwright's own. */
export function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found =
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    'Chromium was not found. Install it (`sudo apt-get install chromium` or ' +
      '`npx playwright install chromium`), or set CHROMIUM_PATH to Chrome or Chromium.',
  );
}
