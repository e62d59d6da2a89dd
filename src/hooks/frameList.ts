import { fetchFrameList } from '@/api/kma/frameList';
import { buildRadarFrames } from '@/api/kma/radarFrames';
import { isProviderError } from '@/api/providerError';
import { type CloudFrame, frameListSchema, LOOP_FRAME_COUNT } from '@/domain/cloudFrames';
import type { CloudProduct } from '@/domain/settings';
import { addMilliseconds, MINUTE_MS } from '@/domain/time';
import { DownloadTimeoutError, type FrameCacheService } from '@/services/frameCache';

import type { Resource } from './resource';

const LIST_LIFETIME_MS = 5 * MINUTE_MS;
/** Half an hour of radar frames. The newest is normally 5 to 13 minutes old. */
const RADAR_PROBE_COUNT = 6;

/** Returns the newest of `frames` whose image loads, or null. */
async function findNewestLoadableFrame(
  frameCache: FrameCacheService,
  frames: CloudFrame[],
): Promise<CloudFrame | null> {
  for (const frame of [...frames].reverse()) {
    try {
      await frameCache.downloadFrame(frame.imageUri);
      return frame;
    } catch (error) {
      if (error instanceof DownloadTimeoutError) break;
    }
  }
  return null;
}

/** The frames of the loop of `product`. Radar falls back to URLs built from the clock, which need no key. */
export function createFrameListResource(
  product: CloudProduct,
  frameCache: FrameCacheService,
): Resource<CloudFrame[]> {
  return {
    name: 'frameList',
    id: product,
    schema: frameListSchema,
    async fetchData(client, now, previousFrames) {
      try {
        return await fetchFrameList(client, product, now);
      } catch (error) {
        if (product !== 'radar') throw error;
        const isConnectionFailure = isProviderError(error, 'network', 'timeout');
        // A frame of the previous list loads from the cache, which would hide a lost connection.
        const probeAfter = (isConnectionFailure && previousFrames?.at(-1)?.validAt) || '';
        const probes = buildRadarFrames(now, RADAR_PROBE_COUNT).filter(({ validAt }) => validAt > probeAfter);
        const newestFrame = await findNewestLoadableFrame(frameCache, probes);
        if (!newestFrame) throw error;
        return buildRadarFrames(newestFrame.validAt, LOOP_FRAME_COUNT);
      }
    },
    getExpiry: (_frames, fetchedAt) => addMilliseconds(fetchedAt, LIST_LIFETIME_MS),
  };
}
