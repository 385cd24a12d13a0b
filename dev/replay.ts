// Records each CSV file as one trip, and prints a line of JSON for each.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { replayDrive } from './drives/replayDrive';
import { parseTrace } from './drives/traceCsv';

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run replay -- DRIVE.csv [MORE.csv ...]');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', file), 'utf8');
      const fixes = parseTrace(text, (reason) => console.error(`${file}: ${reason}`));
      console.log(JSON.stringify(await replayDrive(fixes)));
    } catch (error) {
      console.error(`${file}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
