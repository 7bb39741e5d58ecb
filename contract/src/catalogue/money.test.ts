import { formatMoney, formatValueRange } from './money';

test.each([
  [0, '$0'],
  [950, '$950'],
  [85_000, '$85K'],
  [999_600, '$1M'],
  [4_200_000, '$4.2M'],
  [4_256_000, '$4.26M'],
  [16_000_000_000, '$16B'],
])('%d dollars are shown as %s', (amount, shown) => {
  expect(formatMoney(amount, 'USD')).toBe(shown);
});

test.each([
  [4_200_000, 6_000_000, 'USD', '$4.2M–$6M'],
  [4_200_000, 6_000_000, 'CAD', 'C$4.2M–C$6M'],
  [5_000_000, 5_000_001, 'USD', '$5M'],
  [5_000_000, null, 'EUR', 'EUR 5M+'],
  [null, 250_000, 'USD', 'Up to $250K'],
  [null, null, 'USD', null],
])('a range from %s to %s %s is shown as %s', (valueMin, valueMax, currency, shown) => {
  expect(formatValueRange({ valueMin, valueMax, currency })).toBe(shown);
});
