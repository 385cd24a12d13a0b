import { UNKNOWN } from '../jurisdictions';
import type { Jurisdiction } from '../jurisdictions';
import { LINE_ROWS } from './lines';

/** Those that share a line with `code`, on land or water, sorted by code. Decodes no shapes. */
export function neighborsOf(code: Jurisdiction): Jurisdiction[] {
  if (code === UNKNOWN) return [];
  const neighbors = new Set<Jurisdiction>();
  for (const { 0: left, 1: right } of LINE_ROWS) {
    if (left === code) neighbors.add(right);
    if (right === code) neighbors.add(left);
  }
  neighbors.delete(UNKNOWN);
  return [...neighbors].sort();
}
