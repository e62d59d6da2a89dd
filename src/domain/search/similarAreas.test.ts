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

test.each([
  ['Tkdansehd', '도봉구 쌍문동'],
  ['Tjryehd', '마포구 서교동'],
])('the capital letter of %s is read with or without Shift', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['경기도 양평군 양서면 양수리', '양평군 양서면'],
  ['경기도 양평군 양서면 양수리 123 101호', '양평군 양서면'],
  ['마포구 서교동 395번지', '마포구 서교동'],
  ['마포구 양화로 45', '마포구 서교동'],
  ['서교동 날씨', '마포구 서교동'],
])('the leading words of %s find %s', (query, expected) => {
  expect(searchNames(query)).toContain(expected);
});

test.each(['뉴욕', 'tokyo', '', '서교동'.repeat(1000)])('unrelated input %# finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('no text makes it throw', () => {
  const unit = fc.constantFrom(...'abcdhjklmnoprstuy 1서동ㅅㅏ');
  fc.assert(fc.property(fc.string({ unit }), (query) => Array.isArray(searchSimilarAreas(query))));
});
