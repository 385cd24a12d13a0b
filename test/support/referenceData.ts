import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.env.REFERENCE_DATA;

/** Tests on the reference data are reported as skipped where that folder isn't named. */
export const testWithReferenceData = folder ? test : test.skip;

export const readReference = (name) => readFileSync(join(folder, name), 'utf8');
