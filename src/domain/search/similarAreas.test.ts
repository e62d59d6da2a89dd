import * as fc from 'fast-check';

import { searchSimilarAreas } from './similarAreas';

function searchNames(query: string): string[] {
  return searchSimilarAreas(query).map(({ district, neighbourhood }) => `${district} ${neighbourhood}`);
}

test.each([
  ['서고동', '마포구 서교동'],
  ['마표구 서교동', '마포구 서교동'],
  ['해은대', '해운대구 우동'],
  ['itaewan', '용산구 이태원동'],
])('the typo in %s still finds %s', (query, expected) => {
  expect(searchNames(query)).toContain(expected);
});

test('a name typed with the keyboard set to English is found', () => {
  expect(searchNames('tjryehd')[0]).toBe('마포구 서교동');
});

test.each(['뉴욕', 'tokyo', '', '서교동'.repeat(1000)])('unrelated input %# finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('no text makes it throw', () => {
  const unit = fc.constantFrom(...'abcdhjklmnoprstuy 1서동ㅅㅏ');
  fc.assert(fc.property(fc.string({ unit }), (query) => Array.isArray(searchSimilarAreas(query))));
});
