import { type ImageSize, readImageSize } from '@/domain/imageSize';
import { SECOND_MS } from '@/domain/time';

export const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;
/** A satellite frame is about 0.45 MB. */
const MAX_FRAME_BYTES = 2_000_000;
/** With the downloads in progress, the directory stays under 30 MB. */
export const MAX_CACHE_BYTES = 24_000_000;

const PARTIAL_SUFFIX = '.part';

export interface CachedImage {
  uri: string;
  size: ImageSize;
}

/** The only code that loads an agency image. */
export interface FrameCacheService {
  /** Resolves to the cached image of `url`, or null. It sends no request and never rejects. */
  findFrame(url: string): Promise<CachedImage | null>;
  /** Resolves to the image of `url`, which is downloaded unless it is cached. */
  downloadFrame(url: string): Promise<CachedImage>;
  deleteFrame(url: string): void;
}

export interface StoredFile {
  name: string;
  byteCount: number;
  modifiedAt: number;
}

/** One directory, which the system can empty or delete at any time. */
export interface FrameStorage {
  /** Replaces the file `name`. It can leave a partial file when it rejects. */
  downloadFile(url: string, name: string, signal: AbortSignal): Promise<void>;
  /** Rejects when the file does not exist. */
  readFile(name: string): Promise<Uint8Array>;
  renameFile(name: string, newName: string): void;
  /** Throws when the file does not exist. */
  deleteFile(name: string): void;
  listFiles(): StoredFile[];
  getUri(name: string): string;
}

export class DownloadTimeoutError extends Error {}

function getFileName(url: string): string {
  return url.replace(/[^\w.-]/g, '_');
}

/** Creates the cache over `storage`. A file has its final name only once it is known to be a complete image. */
export function createFrameCache(storage: FrameStorage): FrameCacheService {
  const downloadsByName = new Map<string, Promise<CachedImage>>();

  function discardFile(name: string): void {
    try {
      storage.deleteFile(name);
    } catch {
      // The file is already gone, or the next eviction deletes it.
    }
  }

  /** Deletes the partial files of earlier launches, then the oldest frames other than `keptName` until the rest fit. */
  function evictFiles(keptName: string): void {
    const files = storage.listFiles().sort((a, b) => b.modifiedAt - a.modifiedAt);
    let totalBytes = files.find(({ name }) => name === keptName)?.byteCount ?? 0;
    for (const { name, byteCount } of files) {
      if (name.endsWith(PARTIAL_SUFFIX)) {
        if (!downloadsByName.has(name.slice(0, -PARTIAL_SUFFIX.length))) discardFile(name);
      } else if (name !== keptName) {
        totalBytes += byteCount;
        if (totalBytes > MAX_CACHE_BYTES) discardFile(name);
      }
    }
  }

  async function findFrame(url: string): Promise<CachedImage | null> {
    const name = getFileName(url);
    try {
      const size = readImageSize(await storage.readFile(name));
      return size && { uri: storage.getUri(name), size };
    } catch {
      return null;
    }
  }

  async function downloadWithTimeout(url: string, name: string): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      await storage.downloadFile(url, name, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      throw new DownloadTimeoutError(`${url} did not arrive within ${DOWNLOAD_TIMEOUT_MS} ms.`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function storeFrame(url: string, name: string): Promise<CachedImage> {
    const partialName = name + PARTIAL_SUFFIX;
    try {
      await downloadWithTimeout(url, partialName);
      const bytes = await storage.readFile(partialName);
      if (bytes.length > MAX_FRAME_BYTES) throw new Error(`${url} exceeds ${MAX_FRAME_BYTES} bytes.`);
      const size = readImageSize(bytes);
      if (!size) throw new Error(`${url} is not a complete PNG or JPEG image.`);
      discardFile(name);
      storage.renameFile(partialName, name);
      evictFiles(name);
      return { uri: storage.getUri(name), size };
    } catch (error) {
      discardFile(partialName);
      throw error;
    }
  }

  return {
    findFrame,

    downloadFrame(url) {
      const name = getFileName(url);
      const download =
        downloadsByName.get(name) ??
        findFrame(url)
          .then((image) => image ?? storeFrame(url, name))
          .finally(() => downloadsByName.delete(name));
      downloadsByName.set(name, download);
      return download;
    },

    deleteFrame: (url) => discardFile(getFileName(url)),
  };
}
