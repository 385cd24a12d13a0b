// Prints the jurisdiction of each row of a CSV file with `lat` and `lon` columns.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { locate } from '@/rules/boundaries';

import { parsePoints } from './boundaries/pointsCsv';

const files = process.argv.slice(2);

if (files.length !== 1) {
  console.error('Usage: npm run locate -- POINTS.csv');
  process.exit(2);
}

try {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', files[0]), 'utf8');
  const codes = parsePoints(text).map(({ lat, lon }) => locate(lat, lon));
  if (codes.length > 0) console.log(codes.join('\n'));
} catch (error) {
  console.error(`${files[0]}: ${(error as Error).message}`);
  process.exitCode = 1;
}
