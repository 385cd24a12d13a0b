// The Encoded Polyline format: each vertex is a step in latitude, then in longitude, from the last.
// In code, a path is a flat list [x0, y0, x1, y1, ...] of longitudes and latitudes in whole units.

/** A unit is about 1.1 m of latitude. */
export const UNITS_PER_DEGREE = 100_000;

const FIRST_CHAR = 63;
const DIGIT_BITS = 5;
const DIGIT_MASK = 0b11111;
const MORE_DIGITS = 0b100000;

function encodeStep(step: number): string {
  let rest = step < 0 ? ~(step << 1) : step << 1;
  let text = '';
  for (; rest > DIGIT_MASK; rest >>= DIGIT_BITS) {
    text += String.fromCharCode(FIRST_CHAR + (MORE_DIGITS | (rest & DIGIT_MASK)));
  }
  return text + String.fromCharCode(FIRST_CHAR + rest);
}

export function encodePath(path: number[]): string {
  let text = '';
  for (let i = 0; i < path.length; i += 2) {
    text += encodeStep(path[i + 1] - (path[i - 1] ?? 0)) + encodeStep(path[i] - (path[i - 2] ?? 0));
  }
  return text;
}

export function decodePath(text: string): number[] {
  let at = 0;

  function nextStep(): number {
    let bits = 0;
    let digit = MORE_DIGITS;
    for (let shift = 0; digit >= MORE_DIGITS; shift += DIGIT_BITS) {
      digit = text.charCodeAt(at++) - FIRST_CHAR;
      bits |= (digit & DIGIT_MASK) << shift;
    }
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }

  const path: number[] = [];
  let x = 0;
  let y = 0;
  while (at < text.length) {
    y += nextStep();
    x += nextStep();
    path.push(x, y);
  }
  return path;
}
