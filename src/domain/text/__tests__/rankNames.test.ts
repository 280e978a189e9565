import fc from 'fast-check';
import { rankNames } from '@/domain/text/rankNames';

function sortByRank(names, locale) {
  const rankByName = rankNames(names, locale);
  return [...names].sort((first, second) => rankByName.get(first) - rankByName.get(second));
}

describe('rankNames', () => {
  it('orders numbers numerically', () => {
    expect(sortByRank(['Step 10', 'Step 2', 'step 1'], 'en')).toEqual([
      'step 1',
      'Step 2',
      'Step 10',
    ]);
  });

  it.each([
    ['en', ['ña', 'nz']],
    ['es', ['nz', 'ña']],
  ])('follows the alphabet of %s', (locale, expectedNames) => {
    expect(sortByRank(['nz', 'ña'], locale)).toEqual(expectedNames);
  });

  it('agrees with a full sort as names are added to its cache', () => {
    const { compare } = new Intl.Collator('fr', { numeric: true });

    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[a-e1-9]{1,4}$/)), (names) => {
        expect(sortByRank(names, 'fr')).toEqual([...names].sort(compare));
      }),
      { seed: 1 },
    );
  });
});
