// Copies the README's pictures from those that the browser tests took.
import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';

const SHOWN = [
  'light/dashboard-full',
  'dark/live-trip',
  'light/trip-gap',
  'dark/fuel-entry',
  'light/reports-full',
];

for (const screen of SHOWN)
  copyFileSync(`.cache/screens/${screen}.png`, `docs/screenshots/${basename(screen)}.png`);
