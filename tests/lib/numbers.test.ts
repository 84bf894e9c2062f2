import { formatNumber, parseDecimal } from '@/lib/numbers';

test.each([
  ['10,5', 10.5],
  [' -3.5 ', -3.5],
  ['١٢٫٥', 12.5],
  ['.5', 0.5],
])('%s is %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '12abc', '1,000.5', '0x10', '1e999'])('"%s" is not a number', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  [85.19999694824219, '85.2'],
  [0.000412, '0.000412'],
  [1200, '1200'],
])('%d is shown as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});
