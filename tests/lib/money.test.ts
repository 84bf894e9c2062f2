import { addressListText } from '@/lib/email-addresses';
import { createDecimalSchema, formatMoney } from '@/lib/money';

const priceText = createDecimalSchema({ min: -5000, max: 5000, decimalPlaces: 4 });

test.each([
  ['19,5', '19.5'],
  ['١٢٫٥', '12.5'],
  ['-10', '-10'],
  ['0,125', '0.125'],
])('the price %s is sent as %s', (text, expectedDecimal) => {
  expect(priceText.parse(text)).toBe(expectedDecimal);
});

test.each([
  ['1,250', 'number_ambiguous'],
  ['1,250.00', 'number_invalid'],
  ['0.00001', 'too_many_decimals'],
  ['5001', 'max_value'],
  ['', 'required'],
])('the price "%s" is refused as %s', (text, expectedCode) => {
  expect(priceText.safeParse(text).error?.issues[0].message).toBe(expectedCode);
});

test.each([
  ['1314.50', 'USD', '$1,314.50'],
  ['0.1250', 'EUR', '€0.125'],
  ['81', 'JPY', '¥81'],
])('%s %s is shown as %s', (decimal, currency, expectedText) => {
  expect(formatMoney(decimal, currency)).toBe(`\u2066${expectedText}\u2069`);
});

test('pasted addresses are split at lines, commas and semicolons', () => {
  expect(addressListText.parse(' a@plant.example; b@plant.example,\nc@plant.example\n')).toEqual([
    'a@plant.example',
    'b@plant.example',
    'c@plant.example',
  ]);
});
