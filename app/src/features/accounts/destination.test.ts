import { destination } from './destination';

test.each(['/search?q=doors%26frames', '/projects/p1/documents'])('returns to %s', (next) => {
  expect(destination(next)).toBe(next);
});

test.each([
  undefined,
  '',
  ['/search', '/settings'],
  'https://elsewhere.example',
  '//elsewhere.example',
  '/\\elsewhere.example',
  '/\t/elsewhere.example',
  'javascript:alert(1)',
])('goes home instead of to %j', (next) => {
  expect(destination(next)).toBe('/');
});
