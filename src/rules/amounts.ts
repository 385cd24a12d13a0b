// Every stored amount is a whole number, so sums are exact and agree wherever they are shown.
export type Tenths = number;
export type Hundredths = number;
export type Thousandths = number;
export type Cents = number;

export type DistanceUnit = 'mi' | 'km';
export type VolumeUnit = 'gal' | 'L';

/** Divides whole numbers and rounds half up, with no binary fraction on the way. */
export function divide(dividend: number, divisor: number): number {
  const rest = dividend % divisor;
  return (dividend - rest) / divisor + (rest * 2 >= divisor ? 1 : 0);
}

export const toHundredths = (miles: number): Hundredths => Math.round(miles * 100);

export const kmToMiles = (km: Hundredths): Hundredths => divide(km * 1_000_000, 1_609_344);
export const milesToKm = (miles: Hundredths): Hundredths => divide(miles * 1_609_344, 1_000_000);
export const milesIn = (unit: DistanceUnit, miles: Hundredths): Hundredths =>
  unit === 'km' ? milesToKm(miles) : miles;

export const litersToGallons = (liters: Thousandths): Thousandths =>
  divide(liters * 100_000, 378_541);
export const gallonsToLiters = (gallons: Thousandths): Thousandths =>
  divide(gallons * 378_541, 100_000);
