import { formatAmount, parseAmount } from './money';

it.each([
  ['1234.5', '1,234.50'],
  ['600.00', '600'],
  ['840000', '840,000'],
  ['0.05', '0.05'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

it.each([
  ['1,200.50', '1200.50'],
  ['1,200', '1200.00'],
  ['1 200 Br', '1200.00'],
  ['12,5', '12.50'],
  ['ብር 75', '75.00'],
])('reads the typed amount %s as %s', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

it.each(['', 'free', '-5', '1.234', '1,2,3', '12 50'])('refuses the typed amount "%s"', text => {
  expect(parseAmount(text)).toBeNull();
});
