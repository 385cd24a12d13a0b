// Rough lines along real interstates, as latitude and longitude.
export type Road = [lat: number, lon: number][];

const DALLAS: Road[number] = [32.78, -96.8];

/** Due west along I-40: 70 miles in Oklahoma, then 50 in Texas. */
export const OKLAHOMA_TO_TEXAS: Road = [
  [35.227, -98.7601],
  [35.227, -100.8863],
];

export const WICHITA_TO_OKLAHOMA_CITY: Road = [
  [37.69, -97.33],
  [37.27, -97.34],
  [36.81, -97.34],
  [36.29, -97.33],
  [35.88, -97.39],
  [35.47, -97.47],
];

const OKLAHOMA_CITY_TO_DALLAS: Road = [
  [35.22, -97.49],
  [34.74, -97.26],
  [34.17, -97.17],
  [33.63, -97.16],
  [33.21, -97.17],
  [33.04, -96.99],
  DALLAS,
];

/** Each ends in Dallas. */
export const LANES: { from: string; route: string; road: Road }[] = [
  {
    from: 'Wichita, KS',
    route: 'I-35',
    road: [...WICHITA_TO_OKLAHOMA_CITY, ...OKLAHOMA_CITY_TO_DALLAS],
  },
  {
    from: 'Little Rock, AR',
    route: 'I-30',
    road: [
      [34.74, -92.27],
      [34.12, -93.09],
      [33.69, -93.6],
      [33.47, -94.04],
      [33.17, -94.99],
      [33.11, -96.1],
      DALLAS,
    ],
  },
  {
    from: 'Springfield, MO',
    route: 'I-44, US-69',
    road: [
      [37.25, -93.29],
      [37.04, -94.51],
      [36.64, -95.14],
      [35.75, -95.4],
      [34.93, -95.74],
      [33.99, -96.4],
      [33.64, -96.61],
      DALLAS,
    ],
  },
];
