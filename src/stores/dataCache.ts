import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { ignoreError } from '@/domain/ignoreError';

const KEY_PREFIX = 'cache.';

/** Counted in UTF-16 code units of keys and values. With Korean text in UTF-8, the total stays under 1 MB. */
const MAX_CACHE_LENGTH = 900_000;

/** Parsed provider data on the device. Losing it costs only a request, so storage failures are ignored. */
export interface DataCache {
  load(): Promise<void>;
  /** Returns undefined when the entry is absent, corrupt, or no longer matches `schema`. */
  readEntry<Data>(key: string, schema: v.GenericSchema<unknown, Data>): Data | undefined;
  /** The entry is readable at once. */
  writeEntry(key: string, data: unknown): void;
  /** Resolves when the entries written so far are on disk or have failed. */
  flush(): Promise<void>;
  /** Returns when the entry was written, in epoch milliseconds, or 0 when it is absent. */
  getSaveTime(key: string): number;
  /** Returns when an entry whose key starts with `keyPrefix` was last written, or null. */
  getLastSaveTime(keyPrefix: string): number | null;
}

/** A stored value is `<savedAt> <JSON>`, so its age is known without parsing the JSON. */
function parseSaveTime(text: string): number {
  return parseInt(text, 10) || 0;
}

/** Holds every entry as text and parses one only when it is read, so launch time does not grow with the areas. */
export function createDataCache(): DataCache {
  const texts = new Map<string, string>();
  let lastWrite = Promise.resolve();

  /** Removes the oldest entries other than `keptKey` until the rest fit, and returns their keys. */
  function evictEntries(keptKey: string): string[] {
    const entries = [...texts].sort(([, a], [, b]) => parseSaveTime(a) - parseSaveTime(b));
    let totalLength = entries.reduce((sum, [key, text]) => sum + key.length + text.length, 0);
    const evictedKeys: string[] = [];
    for (const [key, text] of entries) {
      if (totalLength <= MAX_CACHE_LENGTH) break;
      if (key === keptKey) continue;
      texts.delete(key);
      evictedKeys.push(key);
      totalLength -= key.length + text.length;
    }
    return evictedKeys;
  }

  async function readStoredTexts(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const [key, text] of await AsyncStorage.multiGet(keys)) {
      if (text !== null) texts.set(key, text);
    }
  }

  async function storeText(key: string, text: string): Promise<void> {
    texts.set(key, text);
    const evictedKeys = evictEntries(key);
    await AsyncStorage.setItem(key, text);
    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
  }

  return {
    load: () => readStoredTexts().catch(ignoreError),

    readEntry(key, schema) {
      const text = texts.get(KEY_PREFIX + key);
      if (text === undefined) return undefined;
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text.slice(text.indexOf(' ')));
      return result.success ? result.output : undefined;
    },

    writeEntry(key, data) {
      lastWrite = storeText(KEY_PREFIX + key, `${Date.now()} ${JSON.stringify(data)}`).catch(ignoreError);
    },

    flush: () => lastWrite,

    getSaveTime: (key) => parseSaveTime(texts.get(KEY_PREFIX + key) ?? ''),

    getLastSaveTime(keyPrefix) {
      const saveTimes = [...texts]
        .filter(([key]) => key.startsWith(KEY_PREFIX + keyPrefix))
        .map(([, text]) => parseSaveTime(text));
      return Math.max(0, ...saveTimes) || null;
    },
  };
}
