import type { CloudProduct } from '@/domain/settings';
import { addMilliseconds, KST_OFFSET_MS, MINUTE_MS, parseCompactTimestamp } from '@/domain/time';

/** The image files of one product, named as KMA names them. */
export interface FrameSeries {
  product: CloudProduct;
  /** The `data` parameter of the list request. */
  channel: string;
  directoryUrl: string;
  prefix: string;
  suffix: string;
  utcOffsetMs: number;
  intervalMs: number;
  publicationDelayMs: number;
}

export interface FrameFile {
  series: FrameSeries;
  time: Date;
}

function createSatelliteSeries(product: CloudProduct, channel: string, grid: string): FrameSeries {
  return {
    product,
    channel,
    directoryUrl: 'http://www.kma.go.kr/repositary/image/sat/gk2a/KO/',
    prefix: `gk2a_ami_le1b_${channel}_${grid}_`,
    suffix: '.thn.png',
    utcOffsetMs: 0,
    intervalMs: 2 * MINUTE_MS,
    publicationDelayMs: 5 * MINUTE_MS,
  };
}

export const SATELLITE_SERIES = [
  createSatelliteSeries('ir', 'ir105', 'ko020lc'),
  createSatelliteSeries('vis', 'vi006', 'ko005lc'),
  createSatelliteSeries('wv', 'wv069', 'ko020lc'),
];

export const RADAR_SERIES: FrameSeries = {
  product: 'radar',
  channel: 'CMP_WRC',
  directoryUrl: 'http://www.kma.go.kr/repositary/image/rdr/img/',
  prefix: 'RDR_CMP_WRC_',
  suffix: '.png',
  utcOffsetMs: KST_OFFSET_MS,
  intervalMs: 5 * MINUTE_MS,
  publicationDelayMs: 7 * MINUTE_MS,
};

export function formatFileName({ series, time }: FrameFile): string {
  const timestamp = addMilliseconds(time, series.utcOffsetMs).toISOString().slice(0, 16).replace(/\D/g, '');
  return series.prefix + timestamp + series.suffix;
}

export function parseFileName(fileName: string): FrameFile | null {
  const series = [...SATELLITE_SERIES, RADAR_SERIES].find(
    ({ prefix, suffix }) => fileName.startsWith(prefix) && fileName.endsWith(suffix),
  );
  if (!series) return null;
  const time = parseCompactTimestamp(
    fileName.slice(series.prefix.length, -series.suffix.length),
    series.utcOffsetMs,
  );
  return time && { series, time };
}

export function isPublished({ series, time }: FrameFile, now: Date): boolean {
  return time.getTime() % series.intervalMs === 0 && addMilliseconds(time, series.publicationDelayMs) <= now;
}
