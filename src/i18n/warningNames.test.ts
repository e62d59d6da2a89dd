import { getAllAreas, getAreaByCode } from '@/domain/catalogue';
import { findAreaWarnings } from '@/domain/warnings/areaWarnings';
import { findCandidateZones, getZoneName } from '@/domain/warnings/zones';

import { formatAreaWarning, formatPeriod, formatQualifiers, getAdvice } from './warningNames';
import { createWarningStatus } from '../../test/utils/warningBodies';

const YEONGOK_MYEON = getAreaByCode('5115037000')!;

test.each([
  ['폭염주의보 : 강원도', '폭염주의보', 'Heatwave advisory'],
  ['호우경보 : 강원도', '호우경보', 'Heavy rain warning'],
  ['폭염중대경보 : 강원도', '폭염중대경보', 'Heatwave emergency warning'],
  ['대설주의보 : 강원도(강릉산지)', '강릉산지 대설주의보', 'Heavy snow advisory (mountains)'],
  ['대설주의보 : 강원도(강원중부산지)', '강원중부산지 대설주의보', 'Heavy snow advisory (강원중부산지)'],
  ['안개주의보 : 강원도', '안개주의보', '안개 advisory'],
  ['안개특보 : 강원도', '안개특보', '안개특보'],
])('%s reads "%s" and "%s"', (line, expectedKorean, expectedEnglish) => {
  const [warning] = findAreaWarnings(createWarningStatus(`o ${line}`), YEONGOK_MYEON);

  expect(formatAreaWarning(warning!, YEONGOK_MYEON, 'ko')).toBe(expectedKorean);
  expect(formatAreaWarning(warning!, YEONGOK_MYEON, 'en')).toBe(expectedEnglish);
});

test('the last syllable of a city is not read as a direction', () => {
  const andong = getAllAreas().find(({ district }) => district === '안동시')!;

  expect(formatQualifiers(['안동북부', '안동동남부'], andong, 'en')).toBe('north, south-east');
});

test('every subzone that can qualify a warning has an English name', () => {
  const texts = getAllAreas().flatMap((area) => {
    const zoneNames = findCandidateZones(area).map(getZoneName);
    return zoneNames.length > 1 ? [formatQualifiers(zoneNames, area, 'en')] : [];
  });

  expect(texts.filter((text) => /[가-힣]/.test(text))).toEqual([]);
});

test.each([
  ['09월 06일 새벽(00시~06시)', '9월 6일 0~6시', '6 Sep, 00:00–06:00'],
  ['02월 29일 밤(18시~24시)', '2월 29일 18~24시', '29 Feb, 18:00–24:00'],
  ['06월 07일 아침', '06월 07일 아침', '06월 07일 아침'],
])('the period %s reads "%s" and "%s"', (period, expectedKorean, expectedEnglish) => {
  expect(formatPeriod(period, 'ko')).toBe(expectedKorean);
  expect(formatPeriod(period, 'en')).toBe(expectedEnglish);
});

test('an unknown hazard has no advice', () => {
  expect(getAdvice('안개', 'en')).toBeNull();
});
