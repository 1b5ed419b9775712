import { i18n } from '../translations';
import { formatPerUnit } from './itemUnit';

it.each([
  ['strip', 'am', '/ ስትሪፕ'],
  ['BOXES', 'om', '/ saanduqa'],
  ['Pcs.', 'en', 'per piece'],
])('translates the unit %s into %s', (unit, language, expectedText) => {
  expect(formatPerUnit(i18n.getFixedT(language), unit)).toBe(expectedText);
});

it('keeps an unknown unit as the seller typed it', () => {
  expect(formatPerUnit(i18n.getFixedT('am'), 'Box of 100')).toBe('/ Box of 100');
});
