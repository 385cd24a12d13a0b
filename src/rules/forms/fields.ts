// Each kind of input and its limits, declared once for the forms and the actions behind them.
import { mixed, string, type MixedSchema, type StringSchema } from 'yup';

import type { DistanceUnit, VolumeUnit } from '../amounts';
import { isClockTime, isDay, type Day } from '../days';
import { formatAmount } from '../format';
import { JURISDICTIONS, type Jurisdiction } from '../jurisdictions';
import { readNumber, type NumberLimits } from '../typedNumber';

/** The most characters in a label (unit number, plate), a name, a line and a note. */
export const LONGEST = { label: 30, name: 120, line: 500, note: 4000 };

const EARLIEST_DAY: Day = '2000-01-01';

const UNIT_WORDS: Record<DistanceUnit | VolumeUnit, string[]> = {
  mi: ['mi', 'mile', 'miles'],
  km: ['km', 'kms', 'kilometers', 'kilometres'],
  gal: ['gal', 'g', 'gals', 'gallon', 'gallons'],
  L: ['L', 'liter', 'liters', 'litre', 'litres'],
};

export const odometerLimits = (unit: DistanceUnit): NumberLimits => ({
  places: 1,
  min: 0,
  max: 99_999_999,
  units: UNIT_WORDS[unit],
  example: '412,880',
});

export const distanceLimits = (unit: DistanceUnit): NumberLimits => ({
  places: 2,
  min: 0,
  max: 9_999_999,
  units: UNIT_WORDS[unit],
  example: '253.8',
});

/** Above 0 and at most 300 gallons, which is 1,135.623 liters. */
export const QUANTITY_LIMITS: Record<VolumeUnit, NumberLimits> = {
  gal: { places: 3, min: 1, max: 300_000, units: UNIT_WORDS.gal, example: '142.6' },
  L: { places: 3, min: 2, max: 1_135_623, units: UNIT_WORDS.L, example: '540.2' },
};

export const COST_LIMITS: NumberLimits = {
  places: 2,
  min: 0,
  max: 9_999_999,
  units: ['$', 'usd', 'us', 'cad', 'ca', 'c'],
  example: '389.90',
};

export const text = (longest: number): StringSchema<string> =>
  string()
    .defined()
    .trim()
    .max(longest, `Keep this to ${formatAmount(longest)} characters.`);

/** A number, kept as the text that was typed. With `whenEmpty`, it is required. */
export const typedNumber = (limits: NumberLimits, whenEmpty?: string): StringSchema<string> =>
  string()
    .defined()
    .test('number', (typed, context) => {
      const error = typed.trim() === '' ? whenEmpty : readNumber(typed, limits).error;
      return error === undefined || context.createError({ message: error });
    });

export const pastDay = (today: Day): StringSchema<string> =>
  string()
    .defined()
    .test('day', (day, context) => {
      if (!isDay(day)) return context.createError({ message: 'Choose a date.' });
      if (day < EARLIEST_DAY)
        return context.createError({ message: 'Choose a date in 2000 or later.' });
      return day <= today || context.createError({ message: "The date can't be in the future." });
    });

export const clockTime = (): StringSchema<string> =>
  string()
    .defined()
    .test({ name: 'time', message: 'Choose a time.', skipAbsent: true, test: isClockTime });

export const jurisdiction = (): MixedSchema<Jurisdiction | null> =>
  mixed<Jurisdiction>().oneOf(JURISDICTIONS, 'Choose a state or province.').nullable().defined();

export const truckId = (): StringSchema<string> => string().required('Choose a truck.');
