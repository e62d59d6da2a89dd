import * as v from 'valibot';

import { frameListSchema } from '@/domain/cloudFrames';
import type { CloudProduct } from '@/domain/settings';

import { fetchFrameList, parseFrameList } from './frameList';
import { buildRadarFrames } from './radarFrames';
import { createServiceError } from '../../../dev/mockServer/responses';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import { formatFrameTimes } from '../../../test/utils/frames';
import { createKmaBody, setClock, setUpProvider } from '../../../test/utils/providerTesting';

const RADAR_PATH = 'www.kma.go.kr/repositary/image/rdr/img/RDR_CMP_WRC_';
const RADAR_URLS = [`http://${RADAR_PATH}202701130925.png`, `http://${RADAR_PATH}202701130930.png`];

function parseRadarField(field: unknown) {
  return parseFrameList(createKmaBody([{ 'rdr-img-file': field }]), 'radar');
}

describe('parseFrameList', () => {
  const bodies = [
    ['a string', createKmaBody([{ 'rdr-img-file': `[${RADAR_URLS.join(', ')}]` }])],
    ['an array', createKmaBody([{ 'rdr-img-file': RADAR_URLS }])],
    ['repeated XML elements', createKmaBody([{ 'rdr-img-file': RADAR_URLS }], 'XML')],
  ];

  test.each(bodies)('reads the URLs from %s, with radar times in KST', (_shape, body) => {
    expect(formatFrameTimes(parseFrameList(body, 'radar'))).toEqual(['01-13 09:25', '01-13 09:30']);
  });

  test.each(bodies)('returns valid frames or throws ProviderError for mutations of %s', (_shape, body) => {
    assertValidOrProviderError(
      body,
      (mutatedBody) => parseFrameList(mutatedBody, 'radar'),
      (frames) =>
        v.is(frameListSchema, frames) &&
        frames.every(({ imageUri }) => /^https:.*\.go\.kr$/i.test(new URL(imageUri).origin)),
    );
  });

  test('reads a satellite time as UTC, with any prefix and extension, and changes only the scheme', () => {
    const path = 'www.weather.go.kr/w/sat/new_name_ko020lc_202701130544.thn.jpg';

    expect(parseFrameList(createKmaBody([{ 'satImgC-file': `http://${path}` }]), 'ir')).toEqual([
      { product: 'ir', validAt: '2027-01-13T05:44:00.000Z', imageUri: `https://${path}`, cachedPath: null },
    ]);
  });

  test('sorts the frames and removes repeats', () => {
    const frames = parseRadarField([RADAR_URLS[1], ...RADAR_URLS]);

    expect(formatFrameTimes(frames)).toEqual(['01-13 09:25', '01-13 09:30']);
  });

  test.each([
    'https://images.example/RDR_202701130925.png',
    'https://www.kma.go.kr.example/RDR_202701130925.png',
    'https://www.kma.go.kr@images.example/RDR_202701130925.png',
    'https://notkma.go.kr/RDR_202701130925.png',
    'ftp://www.kma.go.kr/RDR_202701130925.png',
    'https://www.kma.go.kr/202701130925/latest.png',
    'https://www.kma.go.kr/RDR_202702310925.png',
  ])('ignores %s', (url) => {
    expect(parseRadarField([url])).toEqual([]);
  });

  test.each([['[]'], [''], [[]], [null], [undefined]])('a file field of %p is an empty list', (field) => {
    expect(parseRadarField(field)).toEqual([]);
  });
});

describe('fetchFrameList', () => {
  const provider = setUpProvider();

  async function fetchFrameTimes(product: CloudProduct, kstTime: string): Promise<string[]> {
    return formatFrameTimes(
      await fetchFrameList(provider.client, product, setClock(`2027-01-13 ${kstTime}`)),
    );
  }

  function failDate(date: string): void {
    provider.server.setOverride('getCmpImg', ({ params }, getDefaultResult) =>
      params.time === date ? createServiceError(params, '01') : getDefaultResult(),
    );
  }

  test.each([
    ['radar', '00:05', ['20270113', '20270112'], 12, '01-12 23:00', '01-12 23:55'],
    ['radar', '00:30', ['20270113', '20270112'], 12, '01-12 23:25', '01-13 00:20'],
    ['radar', '08:55', ['20270113'], 12, '01-13 07:50', '01-13 08:45'],
    ['radar', '09:05', ['20270113'], 12, '01-13 08:00', '01-13 08:55'],
    ['ir', '00:05', ['20270112'], 12, '01-12 22:10', '01-13 00:00'],
    ['ir', '08:55', ['20270112'], 12, '01-13 07:00', '01-13 08:50'],
    ['ir', '09:02', ['20270113', '20270112'], 12, '01-13 07:00', '01-13 08:50'],
    ['ir', '09:05', ['20270113', '20270112'], 12, '01-13 07:10', '01-13 09:00'],
    ['wv', '14:52', ['20270113'], 12, '01-13 12:50', '01-13 14:40'],
    ['vis', '00:05', ['20270112'], 12, '01-12 15:40', '01-12 17:30'],
    ['vis', '08:10', ['20270112', '20270111'], 2, '01-13 07:50', '01-13 08:00'],
    ['vis', '09:05', ['20270113', '20270112'], 8, '01-13 07:50', '01-13 09:00'],
    ['vis', '22:00', ['20270113'], 12, '01-13 15:40', '01-13 17:30'],
  ] as const)(
    '%s at %s KST requests %j and has %i frames from %s to %s',
    async (product, time, dates, ...expected) => {
      const times = await fetchFrameTimes(product, time);

      expect(provider.server.requests.map(({ params }) => params.time)).toEqual(dates);
      expect([times.length, times[0], times.at(-1)]).toEqual(expected);
    },
  );

  test('uses the previous date when the new date fails just after the rollover', async () => {
    failDate('20270113');

    expect((await fetchFrameTimes('radar', '00:10')).at(-1)).toBe('01-12 23:55');
  });

  test('does not hide a failure in the afternoon behind the previous date', async () => {
    failDate('20270113');

    await expect(fetchFrameTimes('radar', '14:52')).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('keeps the frames of the new date when the previous date fails', async () => {
    failDate('20270112');

    expect(await fetchFrameTimes('radar', '00:12')).toEqual(['01-13 00:00', '01-13 00:05']);
  });

  test.each([
    ['quota', 'quota'],
    ['badKey', 'serviceKey'],
    ['offline', 'network'],
  ] as const)('sends no second request in the %s scenario', async (scenario, kind) => {
    provider.server.setScenario(scenario);

    await expect(fetchFrameTimes('radar', '00:05')).rejects.toMatchObject({ kind });
    expect(provider.server.requests).toHaveLength(1);
  });
});

test('radar frames built from the clock equal the listed ones, so they share the cache', () => {
  expect(buildRadarFrames('2027-01-13T09:34:59+09:00', 2)).toEqual(parseRadarField(RADAR_URLS));
});
