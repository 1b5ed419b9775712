import { groupBySeller, rankResultKinds } from './searchResults';

it('groups only consecutive results of a seller, so that the order is kept', () => {
  const results = ['abay', 'abay', 'entoto', 'abay'].map((id, index) => ({
    provider: { id },
    item: { id: `item-${index}` },
  }));

  expect(groupBySeller(results).map(group => group.results.length)).toEqual([2, 1, 1]);
});

const exactProviders = { items: [{}] };
const similarProviders = { items: [{ isSimilarMatch: true }] };
const stock = { items: [{}], suggestions: [] };
const suggestions = { items: [], suggestions: ['Amoxicillin'] };

it.each([
  ['exact providers before stock', exactProviders, stock, ['providers', 'items']],
  ['stock before similar providers', similarProviders, stock, ['items', 'providers']],
  ['exact providers without drug suggestions', exactProviders, suggestions, ['providers']],
  [
    'similar providers before drug suggestions',
    similarProviders,
    suggestions,
    ['providers', 'items'],
  ],
])('ranks %s', (_, providers, items, expectedKinds) => {
  expect(rankResultKinds(providers, items)).toEqual(expectedKinds);
});
