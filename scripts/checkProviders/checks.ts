import { fetchDustForecast } from '@/api/airkorea/dustForecast';
import { fetchAirHistory } from '@/api/airkorea/history';
import { fetchAirReadings } from '@/api/airkorea/readings';
import { fetchAirStations } from '@/api/airkorea/stations';
import type { ApiClient } from '@/api/client';
import { fetchFrameList } from '@/api/kma/frameList';
import { fetchMidLandForecast, fetchMidTemperatureForecast } from '@/api/kma/midForecast';
import { fetchObservation } from '@/api/kma/observation';
import { fetchShortForecast } from '@/api/kma/shortForecast';
import { fetchUltraShortForecast } from '@/api/kma/ultraShortForecast';
import { fetchWarningStatus } from '@/api/kma/warningStatus';
import { isProviderError } from '@/api/providerError';
import { CLOUD_PRODUCTS, type CloudProduct } from '@/domain/settings';
import { formatKst, type Instant } from '@/domain/time';
import type { FrameCacheService } from '@/services/frameCache';

export interface CheckContext {
  client: ApiClient;
  frameCache: FrameCacheService;
  now: Date;
}

interface Check {
  name: string;
  dataset: string;
  /** Resolves to a summary of what arrived. */
  run(context: CheckContext): Promise<string>;
}

const DATASETS = {
  shortRange: '15084084 기상청_단기예보 조회서비스',
  midRange: '15059468 기상청_중기예보 조회서비스',
  warnings: '15000415 기상청_기상특보 조회서비스',
  satellite: '15058167 기상청_위성영상 조회서비스',
  radar: '15056924 기상청_레이더영상 조회서비스',
  pollution: '15073861 에어코리아_대기오염정보',
  stations: '15073877 에어코리아_측정소정보',
};

const SEOUL = { gridX: 60, gridY: 127, landRegionId: '11B00000', temperatureRegionId: '11B10101' };
const STATION_NAME = '마포구';

function formatInstant(instant: Instant): string {
  return formatKst(instant, 'MM-DD HH:mm [KST]');
}

function describeIssue(issuedAt: string, itemCount: number, itemName: string): string {
  return `${itemCount} ${itemName}, issued ${formatInstant(issuedAt)}`;
}

function createImageryCheck(product: CloudProduct): Check {
  return {
    name: `${product === 'radar' ? 'getCmpImg' : 'getInsightSatlit'} (${product})`,
    dataset: product === 'radar' ? DATASETS.radar : DATASETS.satellite,
    async run({ client, frameCache, now }) {
      const frames = await fetchFrameList(client, product, now);
      const { imageUri, validAt } = frames.at(-1)!;
      const { size } = await frameCache.downloadFrame(imageUri);
      return `${frames.length} frames, newest ${formatInstant(validAt)}, ${size.width} × ${size.height} px`;
    },
  };
}

const CHECKS: Check[] = [
  {
    name: 'getUltraSrtNcst',
    dataset: DATASETS.shortRange,
    async run({ client, now }) {
      const { tempC, observedAt } = await fetchObservation(client, SEOUL, now);
      return `${tempC} °C in Seoul at ${formatInstant(observedAt)}`;
    },
  },
  {
    name: 'getUltraSrtFcst',
    dataset: DATASETS.shortRange,
    async run({ client, now }) {
      const { issuedAt, slots } = await fetchUltraShortForecast(client, SEOUL, now);
      return describeIssue(issuedAt, slots.length, 'slots');
    },
  },
  {
    name: 'getVilageFcst',
    dataset: DATASETS.shortRange,
    async run({ client, now }) {
      const { issuedAt, slots } = await fetchShortForecast(client, SEOUL, now);
      return describeIssue(issuedAt, slots.length, 'slots');
    },
  },
  {
    name: 'getMidLandFcst',
    dataset: DATASETS.midRange,
    async run({ client, now }) {
      const { issuedAt, days } = await fetchMidLandForecast(client, SEOUL.landRegionId, now);
      return describeIssue(issuedAt, days.length, 'days');
    },
  },
  {
    name: 'getMidTa',
    dataset: DATASETS.midRange,
    async run({ client, now }) {
      const { issuedAt, days } = await fetchMidTemperatureForecast(client, SEOUL.temperatureRegionId, now);
      return describeIssue(issuedAt, days.length, 'days');
    },
  },
  {
    name: 'getPwnStatus',
    dataset: DATASETS.warnings,
    run: async ({ client }) => `${(await fetchWarningStatus(client)).warnings.length} warnings in force`,
  },
  ...CLOUD_PRODUCTS.map(createImageryCheck),
  {
    name: 'getCtprvnRltmMesureDnsty',
    dataset: DATASETS.pollution,
    run: async ({ client }) => `${(await fetchAirReadings(client)).length} readings`,
  },
  {
    name: 'getMsrstnAcctoRltmMesureDnsty',
    dataset: DATASETS.pollution,
    run: async ({ client }) =>
      `${(await fetchAirHistory(client, STATION_NAME)).length} hours at ${STATION_NAME}`,
  },
  {
    name: 'getMinuDustFrcstDspth',
    dataset: DATASETS.pollution,
    run: async ({ client, now }) => `${(await fetchDustForecast(client, now)).length} forecasts`,
  },
  {
    name: 'getMsrstnList',
    dataset: DATASETS.stations,
    run: async ({ client }) => `${(await fetchAirStations(client)).length} stations`,
  },
];

/** Runs every check in turn, passes each line of the report to `printLine`, and returns whether all passed. */
export async function checkProviders(
  context: CheckContext,
  printLine: (line: string) => void,
): Promise<boolean> {
  const refusedDatasets = new Set<string>();
  let failureCount = 0;

  for (const { name, dataset, run } of CHECKS) {
    try {
      printLine(`ok    ${name}: ${await run(context)}`);
    } catch (error) {
      failureCount++;
      printLine(`FAIL  ${name}: ${error instanceof Error ? error.message : error}`);
      if (isProviderError(error, 'serviceKey')) refusedDatasets.add(dataset);
    }
  }

  if (refusedDatasets.size === Object.keys(DATASETS).length) {
    printLine('Every dataset refused the key: it is wrong, expired, or not active yet.');
  }
  for (const dataset of refusedDatasets) printLine(`Apply on data.go.kr (활용신청) for dataset ${dataset}.`);
  return failureCount === 0;
}
