import { sectionTest } from './section-choice';

const sections = [
  { number: '075500', title: 'MODIFIED MEMBRANE ROOFING' },
  { number: '076200', title: 'Flashing & Trim' },
  { number: '079513.13', title: 'Interior Expansion Joint Covers' },
  { number: '08710', title: 'Door Hardware' },
];

test.each([
  ['07 55 00', ['075500']],
  ['07 5500', ['075500']],
  ['Section 07 55 00 - Roofing', ['075500']],
  ['07 5', ['075500']],
  ['Division 7', ['075500', '076200', '079513.13']],
  ['07 95 13', ['079513.13']],
  ['07 95 13.16', []],
  ['08710', ['08710']],
  ['08 71 00', ['08710']],
  ['55', []],
  ['roof membranes', ['075500']],
  ['flashing and trim', ['076200']],
  ['door frames', []],
])('%j chooses %j', (choice, numbers) => {
  expect(sections.filter(sectionTest([choice])).map(({ number }) => number)).toEqual(numbers);
});
