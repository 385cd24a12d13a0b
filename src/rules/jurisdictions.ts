const STATES = {
  AL: 'Alabama',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
};

const PROVINCES = {
  AB: 'Alberta',
  BC: 'British Columbia',
  MB: 'Manitoba',
  NB: 'New Brunswick',
  NL: 'Newfoundland and Labrador',
  NS: 'Nova Scotia',
  ON: 'Ontario',
  PE: 'Prince Edward Island',
  QC: 'Quebec',
  SK: 'Saskatchewan',
};

// These take no IFTA return, but their miles still count toward totals and MPG.
const NON_MEMBERS = {
  AK: 'Alaska',
  DC: 'District of Columbia',
  MX: 'Mexico',
  NT: 'Northwest Territories',
  NU: 'Nunavut',
  YT: 'Yukon',
};

/** Holds miles that fell in no jurisdiction until the driver assigns them. */
export const UNKNOWN: Jurisdiction = 'ZZ';

const NAMES = { ...STATES, ...PROVINCES, ...NON_MEMBERS, ZZ: 'Unknown' };

export type Jurisdiction = keyof typeof NAMES;

export const US_STATES = Object.keys(STATES) as Jurisdiction[];
export const CANADIAN_PROVINCES = Object.keys(PROVINCES) as Jurisdiction[];
export const NON_IFTA = Object.keys(NON_MEMBERS) as Jurisdiction[];
/** Every real place, which leaves out `UNKNOWN`. */
export const JURISDICTIONS: Jurisdiction[] = [...US_STATES, ...CANADIAN_PROVINCES, ...NON_IFTA];

export const jurisdictionName = (code: Jurisdiction): string => NAMES[code];
export const isProvince = (code: Jurisdiction | null): boolean =>
  code !== null && code in PROVINCES;
export const isNonIfta = (code: Jurisdiction): boolean => code in NON_MEMBERS;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** Those of `codes` that match a typed name or code, best match first. */
export function searchJurisdictions(codes: Jurisdiction[], typed: string): Jurisdiction[] {
  const query = plain(typed);
  return [
    ...new Set([
      ...codes.filter((code) => code === query),
      ...codes.filter((code) => plain(NAMES[code]).startsWith(query)),
      ...codes.filter((code) => plain(NAMES[code]).includes(query)),
    ]),
  ];
}
