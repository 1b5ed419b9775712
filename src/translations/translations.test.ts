import { i18n } from '.';
import { am } from './am';
import { en } from './en';
import { om } from './om';

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function mapKeysToPlaceholders(tree) {
  return Object.fromEntries(
    flattenEntries(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

describe.each([
  ['Amharic', am],
  ['Afaan Oromo', om],
])('%s', (_name, translation) => {
  it('has the keys and placeholders of English', () => {
    expect(mapKeysToPlaceholders(translation)).toEqual(mapKeysToPlaceholders(en));
  });

  it('has no empty text', () => {
    expect(flattenEntries(translation).filter(([, text]) => !text.trim())).toEqual([]);
  });
});

it('translates each error code in one area only', () => {
  const codes = Object.values(en).flatMap(area => Object.keys(area.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

it.each([
  ['en', /^ETB\s1,234.50$/],
  ['am', /^ብር\s1,234.50$/],
  ['om', /^Br\s1,234.50$/],
])('puts the currency before the amount in %s', (language, expectedPattern) => {
  expect(i18n.getFixedT(language)('common.money', { amount: '1,234.50' })).toMatch(expectedPattern);
});
