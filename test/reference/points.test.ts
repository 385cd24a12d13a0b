import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { locate } from '@/rules/boundaries';

const folder = process.env.REFERENCE_DATA;

function locateRows(file) {
  const text = readFileSync(join(folder, 'points', file), 'utf8');
  const { data } = parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data.map((row) => ({ ...row, found: locate(row.lat, row.lon) }));
}

const isRight = ({ found, jurisdiction }) => found === (jurisdiction ?? 'ZZ');

(folder ? describe : describe.skip)('reference points', () => {
  test.each([
    [50, 93.5],
    [100, 96.8],
    [250, 98],
    [1000, 99.5],
    [5000, 100],
  ])('at %d m from a line, at least %d in 100 are labelled alike', (meters, percent) => {
    const rows = locateRows('near-lines.csv').filter((row) => row.metres_from_line === meters);
    expect((100 * rows.filter(isRight).length) / rows.length).toBeGreaterThanOrEqual(percent);
  });

  test('every named place is right', () => {
    const rows = locateRows('places.csv');
    expect(rows).not.toHaveLength(0);
    expect(rows.filter((row) => !isRight(row))).toEqual([]);
  });
});
