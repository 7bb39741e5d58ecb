/** Groups of spellings in which each must find every other. */
const equivalents = [
  ['08 44 13', '084413', '08 4413', '08-44-13'],
  [
    'curtain wall',
    'curtain-wall',
    'curtainwall',
    'curtain walls',
    'curtain\nwall',
    'curtain-\nwall',
  ],
  ['1600UT', '1600 UT'],
  ['E283', 'E 283'],
  ['A-101', 'A101'],
  ['fire', '\ufb01re'],
  ['Häfele', 'Hafele'],
  ['P.S. 53', 'PS 53'],
  ["Children's Hospital", 'Childrens Hospital'],
];

/** Pairs of a query and a text, which every layer that searches is tested against. */
export const mustMatch = [
  ...equivalents.flatMap((group) => group.flatMap((query) => group.map((text) => [query, text]))),
  ['schlage', 'Schlage/Falcon'],
  ['ANSI', 'ANSI/BHMA'],
  ['IT room', 'the IT room'],
  ['glazi', 'glazing'],
  ['1600UT', 'Series 25 1600UT'],
  ['084413 - GLAZED', 'SECTION 08 44 13 GLAZED ALUMINUM'],
  ['manufacturer', 'one manu-\nfacturer'],
];

export const mustNotMatch = [
  ['08 44 13', '08 June, 13 doors, 44 frames'],
  ['curtain wall', 'shower curtain mounted on the wall'],
  ['no substitutions', 'substitutions permitted'],
  ['A-101', 'M-101'],
  ['Type A', 'Type B'],
  ['IT room', 'storage room'],
  ['ASTM C 11', 'ASTM C 1177'],
  ['generator', 'PART 1 GENERAL'],
];
