import type { Cents, DistanceUnit, Hundredths, Tenths, Thousandths, VolumeUnit } from './amounts';
import type { Day, Instant } from './days';
import type { Jurisdiction } from './jurisdictions';
import type { Quarter } from './quarters';

/** Fuel that moves the truck, and so goes on a return. */
export type TruckFuel = 'diesel' | 'gasoline' | 'other';
export type FuelType = TruckFuel | 'reefer' | 'def';

export interface Truck {
  id: string;
  unitNumber: string;
  vin: string;
  plate: string;
  plateJurisdiction: Jurisdiction | null;
  make: string;
  model: string;
  year: number | null;
  fuelType: TruckFuel;
  odometerUnit: DistanceUnit;
  active: boolean;
}

export interface Trip {
  id: string;
  truckId: string;
  /** Shared by the parts of a trip that was split at quarter-end. */
  haulId: string;
  startedAt: Instant;
  endedAt: Instant | null;
  /** The zone that the trip started in, which decides its day and its quarter. */
  timeZone: string;
  day: Day;
  quarter: Quarter;
  mode: 'gps' | 'manual';
  status: 'active' | 'needs_review' | 'complete';
  /** In the truck's odometer unit. */
  startOdometer: Tenths | null;
  endOdometer: Tenths | null;
  origin: string;
  destination: string;
  route: string;
  notes: string;
  /** One a jurisdiction, in the order driven. */
  segments: Segment[];
  gaps: Gap[];
}

export interface Segment {
  jurisdiction: Jurisdiction;
  miles: Hundredths;
  source: 'gps' | 'manual';
  /** What the driver typed, on a truck that reads kilometers. */
  typedKm: Hundredths | null;
  /** What GPS counted, unrounded. Edits leave it alone. */
  measuredMiles: number | null;
  enteredAt: Instant | null;
}

export interface Position {
  lat: number;
  lon: number;
}

export interface Place extends Position {
  jurisdiction: Jurisdiction;
}

export interface TrackPoint extends Place {
  at: Instant;
  accuracyM: number;
}

/** A stretch of a trip that GPS can't vouch for. */
export interface Gap {
  /**
   * `silence`: no fix while moving. `crossing`: one long hop over a line. `jump`: faster than a
   * truck can go, so not counted. `start`, `stop`: no fix at that end of the trip.
   */
  kind: 'silence' | 'crossing' | 'jump' | 'start' | 'stop';
  fromAt: Instant;
  toAt: Instant;
  from: Place | null;
  to: Place | null;
  /** The straight line between the ends, or 0 when one is unknown. */
  miles: Hundredths;
  settled: boolean;
}

export interface FuelPurchase {
  id: string;
  truckId: string;
  date: Day;
  quarter: Quarter;
  jurisdiction: Jurisdiction;
  /** As typed, in `unit`. */
  quantity: Thousandths;
  unit: VolumeUnit;
  gallons: Thousandths;
  totalCost: Cents;
  pricePerGallon: Thousandths;
  vendor: string;
  sellerAddress: string;
  fuelType: FuelType;
  odometer: Tenths | null;
  receipt: Receipt | null;
}

export interface Receipt {
  id: string;
  /** Relative to private storage, whose own path changes at each iOS install. */
  fileUri: string;
  mimeType: 'image/jpeg' | 'application/pdf';
  bytes: number;
  capturedAt: Instant;
  /** The file wasn't there when last looked for. */
  lost: boolean;
}
