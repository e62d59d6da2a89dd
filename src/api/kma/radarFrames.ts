import { type CloudFrame, RADAR_INTERVAL_MS } from '@/domain/cloudFrames';
import { addMilliseconds, floorToKstInterval, formatKst, type Instant } from '@/domain/time';

const RADAR_URL_PREFIX = 'https://www.kma.go.kr/repositary/image/rdr/img/RDR_CMP_WRC_';

/** Builds the last `frameCount` radar frames up to `instant` from the clock, oldest first. Some may not exist. */
export function buildRadarFrames(instant: Instant, frameCount: number): CloudFrame[] {
  const newestTime = floorToKstInterval(instant, RADAR_INTERVAL_MS);
  return Array.from({ length: frameCount }, (_, index) => {
    const time = addMilliseconds(newestTime, (index + 1 - frameCount) * RADAR_INTERVAL_MS);
    const imageUri = `${RADAR_URL_PREFIX}${formatKst(time, 'YYYYMMDDHHmm')}.png`;
    return { product: 'radar', validAt: time.toISOString(), imageUri, cachedPath: null };
  });
}
