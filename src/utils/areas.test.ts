import { translateAreaName } from './areas';

it.each([
  { englishName: 'Bole, Addis Ababa', language: 'am', expectedName: 'ቦሌ፣ አዲስ አበባ' },
  { englishName: 'Addis Ababa', language: 'am', expectedName: 'አዲስ አበባ' },
  { englishName: 'Addis Ababa', language: 'om', expectedName: 'Finfinnee' },
  { englishName: 'Adama', language: 'om', expectedName: 'Adaamaa' },
] as const)(
  'translates $englishName to $expectedName',
  ({ englishName, language, expectedName }) => {
    expect(translateAreaName(englishName, language)).toBe(expectedName);
  },
);

it('keeps a name that is not in the bundled list', () => {
  expect(translateAreaName('Wukro', 'am')).toBe('Wukro');
});
