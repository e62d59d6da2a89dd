import type { FrameStorage } from '@/services/frameCache';

export interface FakeFrameStorage extends FrameStorage {
  /** Clearing it simulates the system deleting the cache directory. */
  files: Map<string, FakeFile>;
}

interface FakeFile {
  bytes: Uint8Array;
  modifiedAt: number;
  uri?: string;
}

/** Small enough for the argument limit of every JavaScript engine. */
const CHUNK_LENGTH = 8192;

function encodeDataUri(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return `data:image/png;base64,${btoa(binary)}`;
}

/** Keeps the files in memory, where `fetchBytes` supplies each download. */
export function createFakeFrameStorage(
  fetchBytes: (url: string, signal: AbortSignal) => Promise<Uint8Array>,
): FakeFrameStorage {
  const files = new Map<string, FakeFile>();

  function getFile(name: string): FakeFile {
    const file = files.get(name);
    if (!file) throw new Error(`The file ${name} does not exist.`);
    return file;
  }

  return {
    files,
    async downloadFile(url, name, signal) {
      files.set(name, { bytes: new Uint8Array(), modifiedAt: Date.now() });
      files.set(name, { bytes: await fetchBytes(url, signal), modifiedAt: Date.now() });
    },
    readFile: async (name) => getFile(name).bytes,
    renameFile(name, newName) {
      files.set(newName, getFile(name));
      files.delete(name);
    },
    deleteFile(name) {
      if (!files.delete(name)) throw new Error(`The file ${name} does not exist.`);
    },
    listFiles: () =>
      [...files].map(([name, { bytes, modifiedAt }]) => ({ name, byteCount: bytes.length, modifiedAt })),
    getUri(name) {
      const file = getFile(name);
      return (file.uri ??= encodeDataUri(file.bytes));
    },
  };
}
