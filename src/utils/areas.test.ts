import { getShortName, searchAreas, translateAreaName } from './areas';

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

it.each([
  { text: 'bole', language: 'en', expectedName: 'Bole' },
  { text: 'bole', language: 'am', expectedName: 'ቦሌ' },
  { text: 'adama', language: 'om', expectedName: 'Adaamaa' },
] as const)('shortens $text to $expectedName in $language', ({ text, language, expectedName }) => {
  expect(getShortName(searchAreas(text)[0], language)).toBe(expectedName);
});

it.each([
  { text: 'ባህር ዳር', expectedName: 'Bahir Dar' },
  { text: 'መቀሌ', expectedName: 'Mekelle' },
  { text: 'አዲግራት', expectedName: 'Adigrat' },
  { text: "Hosaa'inaa", expectedName: 'Hosaena' },
])('finds $expectedName by the spelling $text', ({ text, expectedName }) => {
  expect(searchAreas(text).map(area => area.en)).toEqual([expectedName]);
});
