import type { Area } from './area';
import {
  getAllAreas,
  getAreaByCode,
  getDistrictAreas,
  getDistricts,
  getEnglishNames,
  getProvinces,
} from './catalogue';
import { getGridCell } from './grid';

const SEOGYO_CODE = '1144012000';

function getKoreanName(code: string): string {
  const area = getAreaByCode(code);
  return [area?.province, area?.district, area?.neighbourhood].join('/');
}

function getEnglishName(code: string): string {
  return Object.values(getEnglishNames(getAreaByCode(code) as Area)).join('/');
}

describe('getAreaByCode', () => {
  test('returns the names, position and grid cell', () => {
    expect(getAreaByCode(SEOGYO_CODE)).toEqual({
      code: SEOGYO_CODE,
      province: '서울특별시',
      district: '마포구',
      neighbourhood: '서교동',
      gridX: 59,
      gridY: 126,
      lat: expect.closeTo(37.55, 1),
      lon: expect.closeTo(126.92, 1),
    });
  });

  test.each(['', '11440', '1144099900', '9999999999', `${SEOGYO_CODE}0`, 'constructor', '__proto__'])(
    'returns null for "%s"',
    (code) => {
      expect(getAreaByCode(code)).toBeNull();
    },
  );

  test('returns the same object as the full list', () => {
    expect(getAllAreas()).toContain(getAreaByCode(SEOGYO_CODE));
  });

  test.each([
    ['1233010100', '전남광주통합특별시/광산구/송정동'],
    ['2829010100', '인천광역시/검단구/백석동'],
    ['3611010100', '세종특별자치시//반곡동'],
    ['4159510300', '경기도/화성시 병점구/능동'],
    ['4159710100', '경기도/화성시 동탄구/능동'],
    ['4159711500', '경기도/화성시 동탄구/여울동'],
    ['4794033000', '경상북도/울릉군/독도'],
  ])('gives %s its current name, %s', (code, expectedName) => {
    expect(getKoreanName(code)).toBe(expectedName);
  });
});

describe('getAllAreas', () => {
  test('lists 5,068 distinct codes', () => {
    expect(new Set(getAllAreas().map(({ code }) => code)).size).toBe(5068);
  });

  test('places every area in South Korea', () => {
    const isInKorea = ({ lat, lon }: Area) => lat > 33 && lat < 38.7 && lon > 124.5 && lon < 132;

    expect(getAllAreas().filter((area) => !isInKorea(area))).toEqual([]);
  });

  test('gives every area the cell of its position', () => {
    expect(getAllAreas()).toMatchObject(getAllAreas().map(getGridCell));
  });
});

describe('getEnglishNames', () => {
  test.each([
    [SEOGYO_CODE, 'Seoul/Mapo-gu/Seogyo-dong'],
    ['1111012600', 'Seoul/Jongno-gu/Jongno 1-ga'],
    ['3611010100', 'Sejong//Bangok-dong'],
    ['4111112900', 'Gyeonggi-do/Suwon-si Jangan-gu/Pajang-dong'],
    ['4159711500', 'Gyeonggi-do/Hwaseong-si Dongtan-gu/Yeoul-dong'],
  ])('romanises %s as %s', (code, expectedName) => {
    expect(getEnglishName(code)).toBe(expectedName);
  });

  test('spells every neighbourhood in one style', () => {
    const style = /^[A-Z][a-z]*(-dong|-eup|-myeon|(-dong)? \d-ga| \d-dong)?$/;
    const names = getAllAreas().map((area) => getEnglishNames(area).neighbourhood);

    expect(names.filter((name) => !style.test(name))).toEqual([]);
  });

  test('keeps the block number of every Korean name', () => {
    const getDigits = (name: string) => name.replace(/\D/g, '');
    const blocks = getAllAreas().filter(({ neighbourhood }) => getDigits(neighbourhood) !== '');

    expect(blocks.map((area) => getDigits(getEnglishNames(area).neighbourhood))).toEqual(
      blocks.map(({ neighbourhood }) => getDigits(neighbourhood)),
    );
  });

  test('keeps the Korean names of an area whose code has left the catalogue', () => {
    const area = { ...(getAreaByCode(SEOGYO_CODE) as Area), code: '1144099900' };

    expect(getEnglishNames(area)).toEqual({
      province: '서울특별시',
      district: '마포구',
      neighbourhood: '서교동',
    });
  });
});

describe('browsing', () => {
  const districts = getProvinces().flatMap(({ code }) => getDistricts(code));

  test('has 16 provinces and 256 districts', () => {
    expect([getProvinces().length, districts.length]).toEqual([16, 256]);
  });

  test('reaches every area once', () => {
    expect(districts.flatMap(({ code }) => getDistrictAreas(code))).toEqual(getAllAreas());
  });

  test('names a gu of a city with both levels', () => {
    expect(getDistricts('43')[0]).toEqual({
      code: '43111',
      name: '청주시 상당구',
      englishName: 'Cheongju-si Sangdang-gu',
    });
  });

  test('gives Sejong one unnamed district', () => {
    expect(getDistricts('36')).toEqual([{ code: '36110', name: '', englishName: '' }]);
  });

  test('lists nothing under an unknown code', () => {
    expect([getDistricts('99'), getDistrictAreas('99999')]).toEqual([[], []]);
  });
});
