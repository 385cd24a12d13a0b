// Builds assets/boundaries/lines.json; the README beside it gives the sources and the format.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LineRow } from '@/rules/boundaries/lines';
import { encodePath } from '@/rules/boundaries/polyline';

import { checkBorders } from './check';
import { fetchOutlines } from './sources';
import { buildBorders } from './topology';
import type { Border } from './topology';

const OUTPUT = 'assets/boundaries/lines.json';
const MAX_BYTES = 600_000;
// Short rows let the app decode only the few that pass near the truck.
const EDGES_PER_ROW = 256;

function toRows({ left, right, vertices }: Border): LineRow[] {
  const rows: LineRow[] = [];
  for (let start = 0; start < vertices.length - 1; start += EDGES_PER_ROW) {
    const part = vertices.slice(start, start + EDGES_PER_ROW + 1);
    const xs = part.map(([x]) => x);
    const ys = part.map(([, y]) => y);
    const box = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)] as const;
    rows.push([left, right, ...box, encodePath(part.flat())]);
  }
  return rows;
}

const workFolder = mkdtempSync(join(tmpdir(), 'boundaries-'));
try {
  const borders = buildBorders(fetchOutlines(workFolder), workFolder);
  checkBorders(borders);

  const rows = borders.flatMap(toRows).map((row) => JSON.stringify(row));
  const text = `[\n${rows.join(',\n')}\n]\n`;
  if (text.length > MAX_BYTES) {
    throw new Error(`${text.length} bytes is over ${MAX_BYTES}: raise a tolerance in topology.ts.`);
  }
  writeFileSync(OUTPUT, text);

  const edges = borders.reduce((sum, { vertices }) => sum + vertices.length - 1, 0);
  console.log(`${OUTPUT}: ${rows.length} rows, ${edges} edges, ${text.length} bytes`);
} finally {
  rmSync(workFolder, { recursive: true });
}
