import { fold } from '@leads/contract/text/tokens';

const states = {
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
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

const provinces = {
  AB: 'Alberta',
  BC: 'British Columbia',
  MB: 'Manitoba',
  NB: 'New Brunswick',
  NL: 'Newfoundland and Labrador',
  NT: 'Northwest Territories',
  NS: 'Nova Scotia',
  NU: 'Nunavut',
  ON: 'Ontario',
  PE: 'Prince Edward Island',
  QC: 'Quebec',
  SK: 'Saskatchewan',
  YT: 'Yukon',
};

/** States and provinces by their two-letter code. */
export const regionNames: Readonly<Record<string, string>> = { ...states, ...provinces };

const codesBySpelling = new Map(
  Object.entries(regionNames).flatMap(([code, name]) => [
    [fold(code), code],
    [fold(name), code],
  ]),
);

/** The code for "TX", "texas", "B.C." or "Québec"; null for anything else. */
export function regionCode(text: string): string | null {
  return codesBySpelling.get(text.toLowerCase()) ?? codesBySpelling.get(fold(text)) ?? null;
}

const olderAbbreviations = new Map(
  `ala AL, ariz AZ, ark AR, cal CA, calif CA, colo CO, conn CT, del DE, fla FL, ill IL, ind IN,
  kan KS, kans KS, mass MA, mich MI, minn MN, miss MS, mont MT, neb NE, nebr NE, nev NV, okla OK,
  ore OR, penn PA, tenn TN, tex TX, wash WA, wva WV, wis WI, wisc WI, wyo WY,
  alta AB, man MB, nfld NL, nwt NT, ont ON, pei PE, pq QC, que QC, sask SK`
    .split(',')
    .map((pair) => pair.trim().split(' ') as [string, string]),
);

/** For a text that stands where a region does, and so may also be "Calif." or "Ont". */
export function statedRegionCode(text: string): string | null {
  return regionCode(text) ?? olderAbbreviations.get(fold(text).replaceAll(' ', '')) ?? null;
}

export function isProvince(code: string): boolean {
  return Object.hasOwn(provinces, code);
}
