import { findMatchingAlias, getMatchLength } from './highlight';
import { searchAreas } from './searchAreas';

test.each([
  ['서교동', '마포 서교', '서교'],
  ['서교동', '석', '서교'],
  ['서교동', 'ㅅㄱㄷ', '서교동'],
  ['서교동', '마포구서교동', '서교동'],
  ['서교동', '마포', ''],
  ['Seogyo-dong', 'seogyod', 'Seogyo-d'],
])('the match of %s for %s is "%s"', (name, query, expected) => {
  expect(name.slice(0, getMatchLength(name, query))).toBe(expected);
});

test('an area found by an alias reports that alias', () => {
  expect(findMatchingAlias(searchAreas('낙성대')[0]!, '낙성대')).toBe('낙성대동');
});

test('an area found by its own name reports no alias', () => {
  expect(findMatchingAlias(searchAreas('관악 봉천')[0]!, 'ㅂ')).toBeNull();
});

test('an area found by a romanised alias reports it romanised', () => {
  expect(findMatchingAlias(searchAreas('wirye')[0]!, 'wirye')).toBe('Wirye-dong');
});
