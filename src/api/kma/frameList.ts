import type { ApiClient, ApiRequest } from '@/api/client';
import { parseEnvelope } from '@/api/envelope';
import { isProviderError, ProviderError, type ProviderErrorKind } from '@/api/providerError';
import { readText } from '@/api/rowFields';
import { type CloudFrame, LOOP_FRAME_COUNT, sampleFrames, selectLoopFrames } from '@/domain/cloudFrames';
import type { CloudProduct } from '@/domain/settings';
import {
  addMilliseconds,
  DAY_MS,
  getEpochMs,
  HOUR_MS,
  KST_OFFSET_MS,
  MINUTE_MS,
  parseCompactTimestamp,
} from '@/domain/time';

import { createKmaRequest } from './request';

interface ListSource extends ApiRequest {
  fileField: string;
  /** The time zone of the requested date and of the time in each file name. */
  utcOffsetMs: number;
}

function createSatelliteSource(channel: string): ListSource {
  return {
    service: '1360000/SatlitImgInfoService',
    operation: 'getInsightSatlit',
    params: { sat: 'G2', area: 'ko', data: channel },
    fileField: 'satImgC-file',
    utcOffsetMs: 0,
  };
}

const LIST_SOURCES: Record<CloudProduct, ListSource> = {
  ir: createSatelliteSource('ir105'),
  vis: createSatelliteSource('vi006'),
  wv: createSatelliteSource('wv069'),
  radar: {
    service: '1360000/RadarImgInfoService',
    operation: 'getCmpImg',
    params: { data: 'CMP_WRC' },
    fileField: 'rdr-img-file',
    utcOffsetMs: KST_OFFSET_MS,
  },
};

/** One item holds the whole day, so any page size is enough. */
const PAGE_SIZE = 10;
const AGENCY_URL_PATTERN = /^https?:\/\/(?:[a-z\d-]+\.)*(?:kma|weather)\.go\.kr\/[\w./%-]+(?:\?\S*)?$/i;
const FILE_TIME_PATTERN = /\D(20\d{10})(?:[^\d/][^/]*)?$/;

/** The failures that can be specific to the requested date. */
const DATE_ERROR_KINDS: ProviderErrorKind[] = ['noData', 'unavailable', 'rejected'];
/** The longest known delay in publishing a frame. */
const MAX_PUBLICATION_DELAY_MS = HOUR_MS;

/** The field is an array of URLs, one URL, or one string of the form `[url, url]`. */
function readUrls(field: unknown): string[] {
  return [field].flat().flatMap((value) => readText(value)?.split(/[\s,"[\]]+/) ?? []);
}

function parseFrameUrl(url: string, product: CloudProduct): CloudFrame | null {
  if (!AGENCY_URL_PATTERN.test(url)) return null;
  const timestamp = FILE_TIME_PATTERN.exec(url.replace(/\?.*/, ''))?.[1];
  const validAt = timestamp && parseCompactTimestamp(timestamp, LIST_SOURCES[product].utcOffsetMs);
  if (!validAt) return null;
  // Release builds block cleartext HTTP, and the hosts serve the same paths over HTTPS.
  const imageUri = url.replace(/^http:/i, 'https:');
  return { product, validAt: validAt.toISOString(), imageUri, cachedPath: null };
}

/** Returns every listed frame that has an agency URL and a time, once, oldest first. */
export function parseFrameList(body: string, product: CloudProduct): CloudFrame[] {
  const frames = parseEnvelope(body)
    .rows.flatMap((row) => readUrls(row[LIST_SOURCES[product].fileField]))
    .flatMap((url) => parseFrameUrl(url, product) ?? []);
  return sampleFrames(frames, MINUTE_MS);
}

/** Lists the frames of the date that contains `instant` in the product's time zone. An empty date is `noData`. */
async function fetchDateFrames(
  client: ApiClient,
  product: CloudProduct,
  instant: Date,
): Promise<CloudFrame[]> {
  const { service, operation, params, utcOffsetMs } = LIST_SOURCES[product];
  const time = addMilliseconds(instant, utcOffsetMs).toISOString().slice(0, 10).replace(/-/g, '');
  const request = createKmaRequest(service, operation, { ...params, numOfRows: PAGE_SIZE, time });
  const frames = selectLoopFrames(
    await client.request(request, (body) => parseFrameList(body, product)),
    product,
  );
  if (frames.length === 0)
    throw new ProviderError('noData', `No usable ${product} frame is listed for ${time}.`);
  return frames;
}

/** Returns the current loop of `product`: 1 to 12 frames, oldest first. Rejects with ProviderError. */
export async function fetchFrameList(
  client: ApiClient,
  product: CloudProduct,
  now: Date,
): Promise<CloudFrame[]> {
  const fetchPreviousDate = (): Promise<CloudFrame[]> =>
    fetchDateFrames(client, product, addMilliseconds(now, -DAY_MS)).catch(() => []);

  try {
    const frames = await fetchDateFrames(client, product, now);
    if (frames.length === LOOP_FRAME_COUNT) return frames;
    return selectLoopFrames([...(await fetchPreviousDate()), ...frames], product);
  } catch (error) {
    if (!isProviderError(error, ...DATE_ERROR_KINDS)) throw error;
    const frames = await fetchPreviousDate();
    // Just after the rollover the previous date is current. Later, it would hide the failure behind an old loop.
    const isCurrent = frames.some(
      ({ validAt }) => now.getTime() - getEpochMs(validAt) <= MAX_PUBLICATION_DELAY_MS,
    );
    if (!isCurrent) throw error;
    return frames;
  }
}
