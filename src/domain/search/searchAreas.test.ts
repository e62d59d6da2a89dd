import { getChoseong } from 'es-hangul';
import * as fc from 'fast-check';

import { searchAreas } from './searchAreas';
import { listKeystrokeStates } from '../../../test/utils/keystrokes';
import type { Area, AreaNames } from '../area';
import { getAllAreas, getEnglishNames } from '../catalogue';

const anyArea = fc.nat(getAllAreas().length - 1).map((index) => getAllAreas()[index]!);

function searchNames(query: string): string[] {
  return searchAreas(query).map(({ district, neighbourhood }) => `${district} ${neighbourhood}`.trim());
}

function formatFullName({ province, district, neighbourhood }: AreaNames): string {
  return `${province} ${district} ${neighbourhood}`;
}

function findMissedStates(text: string, area: Area): string[] {
  return listKeystrokeStates(text).filter((state) => !searchAreas(state).includes(area));
}

describe('Korean typing', () => {
  test.each(['ㅅ', '서', '석', '서교', '서굗', '서교도', '서교동'])('%s finds 서교동', (query) => {
    expect(searchNames(query)).toContain('마포구 서교동');
  });

  test('an unfinished compound vowel finds the name', () => {
    expect(searchNames('망우')).toContain('마포구 망원동');
  });

  test('a final cluster that spans two syllables finds the name', () => {
    expect(searchNames('갏')).toContain('은평구 갈현동');
  });

  test('the dot of a Cheonjiin keypad keeps the results', () => {
    expect(searchNames('서ㄱㆍ')).toEqual(searchNames('서ㄱ'));
  });

  test('every keystroke of a neighbourhood name finds it', () => {
    fc.assert(
      fc.property(anyArea, (area) => {
        expect(findMissedStates(area.neighbourhood, area)).toEqual([]);
      }),
    );
  });

  test('every keystroke of a full name finds it, with or without spaces', () => {
    fc.assert(
      fc.property(anyArea, fc.constantFrom(' ', ''), (area, separator) => {
        expect(findMissedStates(formatFullName(area).replaceAll(' ', separator), area)).toEqual([]);
      }),
    );
  });

  test('initial consonants find the name', () => {
    fc.assert(
      fc.property(anyArea, (area) => {
        expect(searchAreas(area.neighbourhood.replace(/\D/g, (syllable) => getChoseong(syllable)))).toContain(
          area,
        );
      }),
    );
  });

  test('initial consonants that a keyboard merged into a cluster are read apart', () => {
    expect(searchNames('ㄳㄷ')).toContain('금천구 가산동');
  });

  test('a consonant after a syllable is not composed into it', () => {
    expect(searchNames('서ㄱ')).not.toContain('송파구 석촌동');
  });
});

describe('several words', () => {
  test.each([
    '마포 서교',
    '서교 마포',
    '서교동 서울 마포구',
    '마포구서교동',
    '서울마포서교',
    '서교동마포구',
    'ㅁㅍ 서교',
    'Seoul 서교동',
    '서울특별시 › 마포구 › 서교동',
    '서교동, 마포구, 서울',
    '서울 마포구 서교동 395-1',
  ])('%s finds only that area', (query) => {
    expect(searchNames(query)).toEqual(['마포구 서교동']);
  });

  test('words of different areas find nothing', () => {
    expect(searchNames('부산 서교동')).toEqual([]);
  });

  test.each([
    ['서울', '서울특별시'],
    ['충북', '충청북도'],
    ['강원도', '강원특별자치도'],
    ['전라북도', '전북특별자치도'],
    ['전라남도', '전남광주통합특별시'],
    ['제주도', '제주특별자치도'],
    ['전라도', '전북특별자치도'],
    ['경상도', '경상남도'],
    ['Seoul-si', '서울특별시'],
    ['Busan-si', '부산광역시'],
  ])('%s finds the areas of %s', (query, province) => {
    const expected = getAllAreas().filter((area) => area.province === province);
    expect(searchAreas(query)).toEqual(expect.arrayContaining(expected));
  });

  test('광주광역시 finds the five districts of the former city', () => {
    const districts = new Set(searchAreas('광주광역시').map(({ district }) => district));
    expect([...districts]).toEqual(['동구', '서구', '남구', '북구', '광산구']);
  });

  test('a former district of Incheon finds its neighbourhoods', () => {
    expect(searchNames('인천 서구 청라동')).toEqual(['서해구 청라동']);
  });
});

describe('administrative and informal names', () => {
  test.each([
    ['역삼1동', '강남구 역삼동'],
    ['역삼제1동', '강남구 역삼동'],
    ['목1동', '양천구 목동'],
    ['홍제3동', '서대문구 홍제동'],
    ['중계본동', '노원구 중계동'],
    ['상계3·4동', '노원구 상계동'],
    ['성수2가1동', '성동구 성수동2가'],
    ['종로5.6가동', '종로구 종로5가'],
    ['양지면', '용인시 처인구 양지읍'],
    ['낙성대동', '관악구 봉천동'],
    ['영등포 여의동', '영등포구 여의도동'],
    ['Yeoksam 1-dong', '강남구 역삼동'],
    ['강화도', '강화군 강화읍'],
    ['거제도', '거제시 능포동'],
    ['안면도', '태안군 안면읍'],
    ['백령도', '옹진군 백령면'],
    ['건대', '광진구 화양동'],
    ['Hongdae', '마포구 서교동'],
    ['Wirye', '송파구 장지동'],
  ])('%s finds %s first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test('an alias finds its areas in every district', () => {
    expect(searchNames('위례동')).toEqual([
      '송파구 장지동',
      '송파구 거여동',
      '성남시 수정구 창곡동',
      '하남시 학암동',
    ]);
  });

  test.each(['역삼1동', '성수2가1동', '낙성대동'])('every keystroke of %s keeps its area', (name) => {
    expect(findMissedStates(name, searchAreas(name)[0]!)).toEqual([]);
  });
});

describe('romanised names', () => {
  test.each(['Seogyo-dong', 'SEOGYO DONG', 'seogyodong', 'seogyo', 'Mapo-gu Seogyo-dong', 'mapogu seog'])(
    '%s finds 서교동 first',
    (query) => {
      expect(searchNames(query)[0]).toBe('마포구 서교동');
    },
  );

  test('a full romanised name finds its area', () => {
    fc.assert(
      fc.property(anyArea, (area) => {
        expect(searchAreas(formatFullName(getEnglishNames(area)))).toContain(area);
      }),
    );
  });
});

describe('ranking', () => {
  test('every area is the first result for its full name', () => {
    expect(getAllAreas().filter((area) => searchAreas(formatFullName(area))[0] !== area)).toEqual([]);
  });

  test('an exact name comes before the names that contain it', () => {
    const names = searchAreas('교동').map(({ neighbourhood }) => neighbourhood);
    expect(names.lastIndexOf('교동')).toBeLessThan(names.indexOf('서교동'));
  });

  test('a legal name comes before the same name as an alias', () => {
    const names = searchNames('서울 신사동');
    expect(names.slice(0, 3)).toEqual(['은평구 신사동', '강남구 신사동', '관악구 신림동']);
  });

  test('a stem finds the plain name before the numbered ones of its district', () => {
    expect(searchNames('dangsan')[0]).toBe('영등포구 당산동');
  });

  test.each([
    ['강남', '강남구'],
    ['여수', '여수시'],
    ['수지', '용인시 수지구'],
    ['동구', '동구'],
    ['Daegu', '중구'],
  ])('the division %s comes before same-stem names and aliases elsewhere', (query, expectedDistrict) => {
    expect(searchAreas(query)[0]?.district).toBe(expectedDistrict);
  });

  test.each([
    ['양평', '양평군 양평읍'],
    ['마포', '마포구 마포동'],
    ['세종', '세종동'],
  ])('the area named after the division %s comes first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test.each([
    ['성수', '성동구 성수동1가'],
    ['Seongsu', '성동구 성수동1가'],
    ['명동', '중구 명동1가'],
    ['Myeongdong', '중구 명동1가'],
  ])('a street number does not lower the rank for %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test('a district comes before neighbourhoods that only start like it', () => {
    expect(searchAreas('수원')[0]?.district).toMatch(/^수원시/);
  });
});

describe('unclean input', () => {
  const toFullWidth = (text: string): string =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

  test.each<[string, (query: string) => string]>([
    ['NFD', (query) => query.normalize('NFD')],
    ['NFKD', (query) => query.normalize('NFKD')],
    ['full-width', (query) => toFullWidth(query).replaceAll(' ', '\u3000')],
    ['padded', (query) => `  ${query.replaceAll(' ', ' '.repeat(100))}\n`],
  ])('%s text gives the same results', (_form, convert) => {
    for (const query of ['마포 서굗', 'ㅅㄱㄷ', '역삼1동', 'Jongno 3-ga']) {
      expect(searchAreas(convert(query))).toEqual(searchAreas(query));
    }
  });

  test.each(['', '   ', '.*', '(', '🌧️', 'ㅏ', '서교동'.repeat(100_000)])(
    'input %# finds nothing',
    (query) => {
      expect(searchAreas(query)).toEqual([]);
    },
  );

  test('any text gives a list without duplicates', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'서울동제본가ㅅㄳㅘ1 -?a'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (query) => {
        const areas = searchAreas(query);
        expect(new Set(areas).size).toBe(areas.length);
      }),
    );
  });
});
