import type { Cents, DistanceUnit, Hundredths, Tenths, Thousandths, VolumeUnit } from './amounts';

export const DISTANCE_NAMES: Record<DistanceUnit, string> = { mi: 'Miles', km: 'Kilometers' };
export const VOLUME_NAMES: Record<VolumeUnit, string> = { gal: 'Gallons', L: 'Liters' };

/** `1234.50`, for files. `places` is how many of the whole number's digits are decimals. */
export const plainAmount = (amount: number, places: number): string =>
  (amount / 10 ** places).toFixed(places);

/** `1,234.50`, whatever the phone's language. */
export const formatAmount = (amount: number, places = 0): string =>
  plainAmount(amount, places).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** `1,234.5` or `1,234`: no zeros at the end. */
export const shortAmount = (amount: number, places: number): string =>
  formatAmount(amount, places).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');

export const formatDistance = (distance: Hundredths, unit: DistanceUnit = 'mi'): string =>
  `${formatAmount(distance, 2)} ${unit}`;
export const formatVolume = (volume: Thousandths, unit: VolumeUnit = 'gal'): string =>
  `${formatAmount(volume, 3)} ${unit}`;
export const formatMoney = (cents: Cents): string => `$${formatAmount(cents, 2)}`;
export const formatOdometer = (reading: Tenths | null): string =>
  reading === null ? '' : shortAmount(reading, 1);

/** `1 trip`, `38 trips`. */
export const countOf = (count: number, noun: string): string =>
  `${formatAmount(count)} ${noun}${count === 1 ? '' : 's'}`;
