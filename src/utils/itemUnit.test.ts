import { i18n } from '../translations';
import { formatPerUnit } from './itemUnit';

it.each([
  ['strip', 'am', '/\u00a0ስትሪፕ'],
  ['BOXES', 'om', '/\u00a0saanduqa'],
  ['Pcs.', 'en', 'per piece'],
])('translates the unit %s into %s', (unit, language, expectedText) => {
  expect(formatPerUnit(i18n.getFixedT(language), unit)).toBe(expectedText);
});

it('keeps an unknown unit as the seller typed it', () => {
  expect(formatPerUnit(i18n.getFixedT('am'), 'Box of 100')).toBe('/\u00a0Box of 100');
});
