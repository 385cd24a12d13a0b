import { countOf, shortAmount } from './format';

/** What one field takes. `min` and `max` are whole numbers of its smallest step. */
export interface NumberLimits {
  places: number;
  min: number;
  max: number;
  /** Words and signs that may stand beside the digits. Messages use the first. */
  units: string[];
  example: string;
}

export type TypedNumber = { amount: number; error?: undefined } | { amount: null; error: string };

// A lone dot is always a decimal point. It groups only where a second dot or a comma shows it.
const SPELLINGS = [
  /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+),(\d*)$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
];

const refuse = (error: string): TypedNumber => ({ amount: null, error });

function digitsOf(typed: string, units: string[]): string {
  const allowed = units.map((unit) => unit.toLowerCase());
  return typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\$|([a-z]+)\.?/g, (match, word?: string) =>
      allowed.includes(word ?? match) ? ' ' : match,
    )
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/^ ?\+/, '')
    .trim();
}

/** Reads a number as people type it: `$1,234.50`, `99,5`, `412 880`. It never guesses between two. */
export function readNumber(typed: string, limits: NumberLimits): TypedNumber {
  const { places, min, max, units, example } = limits;
  const digits = digitsOf(typed, units);
  const tooSmall = min > 0 ? 'Enter more than 0.' : 'Enter 0 or more.';
  if (/^[-−–(] ?[\d.,]/.test(digits)) return refuse(tooSmall);

  const readings = SPELLINGS.flatMap((spelling) => {
    const match = /\d/.test(digits) && spelling.exec(digits);
    return match ? [{ whole: match[1].replace(/\D/g, ''), decimals: match[2] ?? '' }] : [];
  });
  if (readings.length === 0) return refuse(`Enter a number, like ${example}.`);

  const amounts = readings
    .filter(({ decimals }) => decimals.length <= places)
    .map(({ whole, decimals }) => Number(whole + decimals.padEnd(places, '0')));
  if (amounts.length === 0) return refuse(`Use at most ${countOf(places, 'decimal place')}.`);

  const limit =
    units[0] === '$' ? `$${shortAmount(max, places)}` : `${shortAmount(max, places)} ${units[0]}`;
  const [amount, other] = amounts.filter((each) => each >= min && each <= max);
  if (amount === undefined)
    return refuse(Math.min(...amounts) < min ? tooSmall : `Enter ${limit} or less.`);
  // `1,200` is far more likely a number over the limit than it is 1.2.
  if (amounts[0] > max && /^\d,\d{3}$/.test(digits)) {
    return refuse(`Enter ${limit} or less. For ${amount / 10 ** places}, type it with a dot.`);
  }
  if (other !== undefined) {
    const [large, small] = [amount, other].map((each) => each / 10 ** places);
    return refuse(`That could be ${large} or ${small}. Type it one of those ways.`);
  }
  return { amount };
}
