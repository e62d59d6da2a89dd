import * as fc from 'fast-check';
import * as v from 'valibot';

import { type WarningStatus, warningStatusSchema } from '@/domain/warnings/warningStatus';

import { parseWarningStatus } from './warningStatus';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import { createWarningBody, createWarningStatus } from '../../../test/utils/warningBodies';

const T6 = 'o 한파경보 : 경기도(연천, 포천 제외), 서울\r\no 강풍주의보 : 충청남도(보령(도서제외), 태안)';
const T7 =
  '(1) 대설 예비특보\r\no 01월 14일 새벽(00시~06시) : 서울\r\no 01월 14일 오전(06시~12시) : 강원도(태백)\r\n' +
  '(2) 강풍 예비특보\r\no 01월 14일 밤(18시~24시) : 부산';

function isValidStatus(status: WarningStatus): boolean {
  return v.is(warningStatusSchema, status);
}

function parseZoneGroups(list: string): unknown {
  return createWarningStatus(`o 강풍주의보 : ${list}`).warnings[0]?.zoneGroups;
}

describe('warnings in force', () => {
  test.each(['o 없 음', 'o 없음', 'o 없음\r\n\r\n'])('%j means that there are none', (t6) => {
    expect(createWarningStatus(t6).warnings).toEqual([]);
  });

  test.each([
    ['폭염주의보', '폭염', 'advisory'],
    ['폭염경보', '폭염', 'warning'],
    ['폭염중대경보', '폭염', 'emergency'],
    ['안개특보', '안개특보', null],
  ])('%s has the hazard %s and the level %s', (name, hazard, level) => {
    expect(createWarningStatus(`o ${name} : 서울`).warnings).toMatchObject([{ name, hazard, level }]);
  });

  test('a comma inside parentheses does not start a group', () => {
    expect(parseZoneGroups('경기도(수원, 성남), 부산')).toEqual([
      { regionName: '경기도', zoneNames: ['수원', '성남'], isExclusion: false },
      { regionName: '부산', zoneNames: [], isExclusion: false },
    ]);
  });

  test('a final 제외 excludes the whole list', () => {
    expect(parseZoneGroups('경기도(수원, 성남 제외)')).toEqual([
      { regionName: '경기도', zoneNames: ['수원', '성남'], isExclusion: true },
    ]);
  });

  test('a nested 제외 is part of a name', () => {
    expect(parseZoneGroups('전북자치도(고창, 부안(위도면 제외))')).toMatchObject([
      { zoneNames: ['고창', '부안(위도면 제외)'], isExclusion: false },
    ]);
  });

  test('a name with a nested 제외 can itself be excluded', () => {
    expect(parseZoneGroups('전북자치도(부안(위도면 제외) 제외)')).toMatchObject([
      { zoneNames: ['부안(위도면 제외)'], isExclusion: true },
    ]);
  });

  test('a list continues on a line without a bullet', () => {
    expect(parseZoneGroups('서울,\r\n  부산')).toMatchObject([
      { regionName: '서울' },
      { regionName: '부산' },
    ]);
  });

  test.each([
    ['missing', undefined],
    ['empty', ''],
    ['a number', 0],
    ['a sentence', '점검 중입니다'],
    ['without zones', 'o 폭염주의보 : '],
    ['without a name', 'o : 서울'],
    ['cut inside a list', 'o 폭염주의보 : 경기도(수원, 성'],
    ['an empty exclusion', 'o 폭염주의보 : 경기도(제외)'],
    ['two warnings on one line', 'o 폭염경보 : 서울 o 폭염주의보 : 부산'],
    ['readable only in its first line', 'o 폭염경보 : 서울\r\no 폭염주'],
  ])('a t6 that is %s is malformed', (_description, t6) => {
    expect(() => parseWarningStatus(createWarningBody({ t6 }))).toThrow(
      expect.objectContaining({ kind: 'malformed' }),
    );
  });
});

describe('preliminary warnings', () => {
  test('each period belongs to the hazard above it', () => {
    expect(parseWarningStatus(createWarningBody({ t7: T7 })).preliminaryWarnings).toMatchObject([
      { hazard: '대설', period: '01월 14일 새벽(00시~06시)', zoneGroups: [{ regionName: '서울' }] },
      { hazard: '대설', period: '01월 14일 오전(06시~12시)', zoneGroups: [{ regionName: '강원도' }] },
      { hazard: '강풍', period: '01월 14일 밤(18시~24시)', zoneGroups: [{ regionName: '부산' }] },
    ]);
  });

  test.each([undefined, 'o 01월 14일 밤 : 부산', '(1) 강풍 예비특보'])(
    'the unreadable t7 %j is null and keeps the warnings in force',
    (t7) => {
      const status = parseWarningStatus(createWarningBody({ t6: T6, t7 }));

      expect(status).toMatchObject({ preliminaryWarnings: null, warnings: { length: 2 } });
    },
  );
});

test('the times are KST', () => {
  expect(parseWarningStatus(createWarningBody({ tmFc: 202701131000, tmEf: '202701132100' }))).toMatchObject({
    issuedAt: '2027-01-13T01:00:00.000Z',
    effectiveAt: '2027-01-13T12:00:00.000Z',
  });
});

test('a missing time is null', () => {
  expect(parseWarningStatus(createWarningBody({ tmFc: undefined })).issuedAt).toBeNull();
});

test('XML gives the same status as JSON', () => {
  const fields = { t6: T6, t7: T7 };

  expect(parseWarningStatus(createWarningBody(fields, 'XML'))).toEqual(
    parseWarningStatus(createWarningBody(fields)),
  );
});

test.each(['JSON', 'XML'] as const)('a mutated %s body gives valid data or a ProviderError', (dataType) => {
  assertValidOrProviderError(
    createWarningBody({ t6: T6, t7: T7 }, dataType),
    parseWarningStatus,
    isValidStatus,
  );
});

test('no sequence of list tokens passes for "no warning" or gives invalid data', () => {
  const tokens = fc.constantFrom('o ', '폭염', '경보', ' : ', '서울', '(', ')', ', ', ' 제외', '\r\n', ' ');
  fc.assert(
    fc.property(fc.array(tokens, { maxLength: 8 }), (suffix) => {
      try {
        const status = createWarningStatus(`o 폭염경보 : ${suffix.join('')}`);
        return isValidStatus(status) && status.warnings.length > 0;
      } catch (error) {
        expect(error).toMatchObject({ kind: 'malformed' });
        return true;
      }
    }),
    { numRuns: 1000 },
  );
});
