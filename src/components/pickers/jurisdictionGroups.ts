import {
  CANADIAN_PROVINCES,
  NON_IFTA,
  searchJurisdictions,
  UNKNOWN,
  US_STATES,
  type Jurisdiction,
} from '@/rules/jurisdictions';

export interface JurisdictionOffer {
  /** Shown first: the home base and the regular ones. */
  leading?: readonly Jurisdiction[];
  leadingTitle?: string;
  /** Not offered, such as those a trip already has. */
  exclude?: readonly Jurisdiction[];
}

interface Group {
  title: string;
  codes: Jurisdiction[];
}

/** The groups to list for what was typed. Each jurisdiction is in one, and none is empty. */
export function jurisdictionGroups(
  typed: string,
  { leading = [], leadingTitle = 'Your jurisdictions', exclude = [] }: JurisdictionOffer,
): Group[] {
  const offered = (code: Jurisdiction): boolean => code !== UNKNOWN && !exclude.includes(code);
  const others = (codes: Jurisdiction[]): Jurisdiction[] =>
    codes.filter((code) => offered(code) && !leading.includes(code));

  const all = [
    { title: leadingTitle, codes: [...new Set(leading)].filter(offered) },
    { title: 'United States', codes: others(US_STATES) },
    { title: 'Canada', codes: others(CANADIAN_PROVINCES) },
    { title: 'Non-IFTA', codes: others(NON_IFTA) },
  ];
  const everyCode = all.flatMap((group) => group.codes);
  const groups = typed.trim()
    ? [{ title: 'Matches', codes: searchJurisdictions(everyCode, typed) }]
    : all;
  return groups.filter((group) => group.codes.length > 0);
}
