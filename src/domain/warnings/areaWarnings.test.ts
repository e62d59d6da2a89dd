import * as fc from 'fast-check';

import { findAreaWarnings } from './areaWarnings';
import { OTHERS, SUBZONES } from './zoneTables';
import { findCandidateZones, getZoneName } from './zones';
import { createWarningStatus } from '../../../test/utils/warningBodies';
import type { Area } from '../area';
import { getAllAreas } from '../catalogue';

const CERTAIN: string[] = [];
const NOT_COVERED = null;

function findArea(name: string): Area {
  return getAllAreas().find((area) =>
    `${area.province} ${area.district} ${area.neighbourhood}`.includes(name),
  )!;
}

/** Returns the qualifiers of a warning for the zones in `list`, or null when it does not reach `area`. */
function findQualifiers(list: string, area: Area): string[] | null {
  return findAreaWarnings(createWarningStatus(`o 대설주의보 : ${list}`), area)[0]?.qualifiers ?? null;
}

function testCoverage(cases: [list: string, areaName: string, expected: string[] | null][]): void {
  test.each(cases)('%s in %s gives %j', (list, areaName, expected) => {
    expect(findQualifiers(list, findArea(areaName))).toEqual(expected);
  });
}

describe('whole districts', () => {
  testCoverage([
    ['서울', '마포구', CERTAIN],
    ['서울(서울서북권)', '마포구', CERTAIN],
    ['서울(서울동남권)', '마포구', NOT_COVERED],
    ['경기도(수원)', '수원시 영통구', CERTAIN],
    ['경기도(양주)', '남양주시', NOT_COVERED],
    ['경기도(수원, 성남 제외)', '수원시', NOT_COVERED],
    ['경기도(수원, 성남 제외)', '안양시', CERTAIN],
    ['전국', '울릉군', CERTAIN],
  ]);
});

describe('repeated names', () => {
  testCoverage([
    ['광주', '광산구', CERTAIN],
    ['광주', '경기도 광주시', NOT_COVERED],
    ['경기도(광주)', '광산구', NOT_COVERED],
    ['전라남도', '광산구', NOT_COVERED],
    ['경상남도(고성)', '강원특별자치도 고성군', NOT_COVERED],
    ['인천', '강화읍', CERTAIN],
    ['인천(인천)', '강화읍', NOT_COVERED],
  ]);
});

describe('islands', () => {
  testCoverage([
    ['경상북도', '울릉군', NOT_COVERED],
    ['인천', '백령면', NOT_COVERED],
    ['서해5도', '백령면', CERTAIN],
    ['전라남도(흑산도.홍도)', '흑산면', CERTAIN],
    ['흑산도.홍도', '흑산면', CERTAIN],
    ['전라남도(여수)', '여수시 삼산면', NOT_COVERED],
    ['전북자치도(부안(위도면제외))', '부안읍', CERTAIN],
    ['전북자치도(부안(위도면 제외))', '위도면', NOT_COVERED],
  ]);
});

describe('split districts', () => {
  testCoverage([
    ['강원도(강릉산지)', '강릉시 왕산면', CERTAIN],
    ['강원도(강릉산지)', '강릉시 연곡면', ['강릉산지']],
    ['강원도(강릉산지)', '강릉시 초당동', NOT_COVERED],
    ['강원도(강릉산지 제외)', '강릉시 왕산면', NOT_COVERED],
    ['강원도(강릉산지 제외)', '강릉시 연곡면', ['강릉평지']],
    ['경상북도(김천북부)', '김천시', ['김천북부']],
    ['경상북도(김천북부, 김천남부)', '김천시', CERTAIN],
    ['경상북도(김천북부, 김천남부 제외)', '김천시', NOT_COVERED],
    ['경기도(용인서북부)', '수지구', CERTAIN],
  ]);
});

describe('names that the tables lack', () => {
  testCoverage([
    ['경기도(수원동부)', '수원시', ['수원동부']],
    ['경기도(수원동부)', '성남시', NOT_COVERED],
    ['경기도(수원동부 제외)', '수원시', ['수원동부 제외']],
    ['경기도(수원동부 제외)', '성남시', CERTAIN],
    ['강원도(강원북부산지)', '인제군', ['강원북부산지']],
    ['강원도(강원북부산지)', '마포구', NOT_COVERED],
    ['강원도산지', '인제군', ['강원도산지']],
    ['강원영서(춘천)', '춘천시', CERTAIN],
    ['강원영서(춘천)', '원주시', NOT_COVERED],
    ['수도권', '마포구', ['수도권']],
    ['전남광주통합특별시', '광산구', CERTAIN],
    ['경상북도(군위)', '군위군', CERTAIN],
  ]);
});

describe('sea zones', () => {
  testCoverage([
    ['동해중부앞바다', '동해시', NOT_COVERED],
    ['제주도앞바다(제주도북부앞바다)', '제주시', NOT_COVERED],
    ['제주도전해상', '제주시', NOT_COVERED],
    ['남해서부동쪽먼\ufffd다', '남해군', NOT_COVERED],
  ]);
});

test('the most severe warning comes first', () => {
  const status = createWarningStatus('o 열대야주의보 : 서울', 'o 호우경보 : 서울', 'o 폭염중대경보 : 서울');

  expect(findAreaWarnings(status, findArea('마포구')).map(({ name }) => name)).toEqual([
    '폭염중대경보',
    '호우경보',
    '열대야주의보',
  ]);
});

test('a warning keeps only the zone groups that reach the area', () => {
  const [warning] = findAreaWarnings(createWarningStatus('o 한파경보 : 경기도, 서울'), findArea('마포구'));

  expect(warning?.zoneGroups).toMatchObject([{ regionName: '서울' }]);
});

test('every name in the subzone table is a neighbourhood or ward of that subzone', () => {
  const placements = new Set(
    getAllAreas().flatMap((area) =>
      findCandidateZones(area).flatMap((zone) =>
        [area.neighbourhood, ...area.district.split(' ')].map((name) => `${getZoneName(zone)} ${name}`),
      ),
    ),
  );
  const entries = Object.values(SUBZONES)
    .flatMap((zones) => Object.values(zones).flatMap((subzones) => Object.entries(subzones)))
    .flatMap(([zoneName, names]) =>
      names.filter((name) => name !== OTHERS).map((name) => `${zoneName} ${name}`),
    );

  expect(entries.filter((entry) => !placements.has(entry))).toEqual([]);
});

test('excluding one of its zones removes a warning only from an area that has no other zone in the region', () => {
  const areas = getAllAreas();
  fc.assert(
    fc.property(fc.noBias(fc.nat({ max: areas.length - 1 })), (index) => {
      const area = areas[index]!;
      const [zone = [], ...otherZones] = findCandidateZones(area);
      const isCovered = findQualifiers(`${zone[1]}(${getZoneName(zone)} 제외)`, area) !== null;
      return isCovered === otherZones.some((other) => other[1] === zone[1]);
    }),
  );
});
