import type { DistanceUnit, Hundredths } from '../amounts';
import { hasReceipt, isTruckFuel } from '../fuel';
import { UNKNOWN, type Jurisdiction } from '../jurisdictions';
import type { FuelPurchase, Gap, Trip } from '../records';
import { segmentIn, totalDistance } from '../segments';
import { checkOdometer, tripsDistance } from '../trips';

export interface GapFigures extends Pick<Gap, 'kind' | 'fromAt' | 'toAt' | 'miles'> {
  from: { jurisdiction: Jurisdiction } | null;
  to: { jurisdiction: Jurisdiction } | null;
}

/**
 * A reason to review a record, with the figures behind it. It is stored as JSON with its item,
 * and a dismissed item opens again when that JSON changes, so it holds whole numbers only.
 */
export type Finding =
  | {
      reason: 'odometer_mismatch';
      odometer: Hundredths;
      recorded: Hundredths;
      unit: DistanceUnit;
      parts: number;
    }
  | { reason: 'gps_gap'; gaps: GapFigures[] }
  | { reason: 'zero_miles' }
  | { reason: 'unknown_jurisdiction'; unknownMiles: Hundredths; crossings: GapFigures[] }
  | ({ reason: 'missing_receipt' } & Pick<
      FuelPurchase,
      'quantity' | 'unit' | 'totalCost' | 'jurisdiction'
    >)
  | ({ reason: 'fuel_no_trip' } & Pick<
      FuelPurchase,
      'truckId' | 'quarter' | 'jurisdiction' | 'gallons'
    >);

export type Reason = Finding['reason'];

export const reasonForGap = ({ kind }: GapFigures): Reason =>
  kind === 'crossing' ? 'unknown_jurisdiction' : 'gps_gap';

const figuresOf = ({ kind, fromAt, toAt, miles, from, to }: Gap): GapFigures => ({
  kind,
  fromAt,
  toAt,
  miles,
  from: from && { jurisdiction: from.jurisdiction },
  to: to && { jurisdiction: to.jurisdiction },
});

/** `haul` is every part of the trip in order, which is just the trip unless it was split. */
export function tripFindings(trip: Trip, haul: Trip[], unit: DistanceUnit): Finding[] {
  const findings: Finding[] = [];

  const check = checkOdometer(
    haul[0].startOdometer,
    haul[haul.length - 1].endOdometer,
    tripsDistance(haul, unit),
  );
  if (check && !check.agrees) {
    const { odometer, recorded } = check;
    findings.push({ reason: 'odometer_mismatch', odometer, recorded, unit, parts: haul.length });
  }

  const unsettled = trip.gaps.filter((gap) => !gap.settled).map(figuresOf);
  const gaps = unsettled.filter((gap) => reasonForGap(gap) === 'gps_gap');
  if (gaps.length > 0) findings.push({ reason: 'gps_gap', gaps });

  if (totalDistance(trip.segments) === 0) findings.push({ reason: 'zero_miles' });

  const crossings = unsettled.filter((gap) => reasonForGap(gap) === 'unknown_jurisdiction');
  const unknownMiles = segmentIn(trip.segments, UNKNOWN).miles;
  if (unknownMiles > 0 || crossings.length > 0) {
    findings.push({ reason: 'unknown_jurisdiction', unknownMiles, crossings });
  }
  return findings;
}

/** `driven` is where the purchase's truck has miles in the purchase's quarter. */
export function fuelFindings(purchase: FuelPurchase, driven: Set<Jurisdiction>): Finding[] {
  const { truckId, quarter, jurisdiction, gallons, quantity, unit, totalCost } = purchase;
  const findings: Finding[] = [];
  if (!hasReceipt(purchase)) {
    findings.push({ reason: 'missing_receipt', quantity, unit, totalCost, jurisdiction });
  }
  if (isTruckFuel(purchase.fuelType) && !driven.has(jurisdiction)) {
    findings.push({ reason: 'fuel_no_trip', truckId, quarter, jurisdiction, gallons });
  }
  return findings;
}
