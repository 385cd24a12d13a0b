import { unparse } from 'papaparse';

import { plainAmount } from '../format';
import type { Report } from './report';

export type Cell = string | number | null;

// A plain negative number, such as a longitude, is no formula.
export const FORMULA = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

/** Rows as CSV lines. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export const csvLines = (rows: Cell[][]): string =>
  rows.length === 0 ? '' : `${unparse(rows, { escapeFormulae: FORMULA, newline: '\n' })}\n`;

export const reportCsv = ({ rows }: Report): string =>
  csvLines([
    ['jurisdiction', 'miles', 'gallons'],
    ...rows.map((row) => [
      row.jurisdiction,
      plainAmount(row.miles, 2),
      plainAmount(row.gallons, 3),
    ]),
  ]);
