import { parseKeywords } from './keywords';

const show = (phrases) =>
  phrases.map(({ readings }) =>
    readings[0].map(({ stem, prefix }) => (prefix ? `${prefix}*` : stem)).join(' '),
  );

test.each([
  ['roofs glazi', ['roof', 'glazi*'], []],
  ['"fire station" -demolition', ['fire station'], ['demolit']],
  ['“fire station”', ['fire station'], []],
  ['school -"high school"', ['school'], ['high school']],
  ['084413 - GLAZED', ['08 44 13', 'glazed*'], []],
  ['08 44 13 walls', ['08 44 13', 'walls*'], []],
  ['A-101 plan', ['a 101', 'plan*'], []],
  ['"never closed', ['never close'], []],
  ['- "" %', [], []],
])('%s', (query, required, excluded) => {
  const keywords = parseKeywords(query);
  expect([show(keywords.required), show(keywords.excluded)]).toEqual([required, excluded]);
});
