import { locate } from '../boundaries';
import { UNKNOWN, type Jurisdiction } from '../jurisdictions';
import type { Position } from '../records';
import type { UsableFix } from './fixes';
import type { Tracking } from './step';

/** The best guess at where the truck is, even if that fix has yet to stand. */
export const newestFix = ({ held, tally }: Tracking): Omit<UsableFix, 'speedMps'> | null =>
  held ?? tally?.last ?? null;

export function knownJurisdiction(position: Position | null): Jurisdiction | null {
  const jurisdiction = position ? locate(position.lat, position.lon) : UNKNOWN;
  return jurisdiction === UNKNOWN ? null : jurisdiction;
}
