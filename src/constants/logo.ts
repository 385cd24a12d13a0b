/** A quarter-circle of road on a square tile. The header and the app's icons both draw it. */
export const LOGO = {
  side: 100,
  cornerRadius: 26,
  edges: { path: 'M23 75A52 52 0 0 1 75 23M54 75A21 21 0 0 1 75 54', width: 7 },
  centerLine: { path: 'M38.5 75A36.5 36.5 0 0 1 75 38.5', width: 5, dashes: '6.8 10' },
};
