import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Envelope, parseEnvelope } from '@/api/envelope';
import { ProviderError } from '@/api/providerError';

import type { MockResponse } from './types';

const CONTENT_TYPES: Record<string, string> = {
  '.json': 'application/json; charset=utf-8',
  '.xml': 'text/xml; charset=utf-8',
  '.png': 'image/png',
};

export interface RecordedFile {
  fileName: string;
  filePath: string;
}

/** A recorded success response, with its parsed content. */
export interface Recording extends RecordedFile, Envelope {}

/** Lists the files under REPLAY_DIRECTORY, at any depth, in path order. */
export function listRecordedFiles(): RecordedFile[] {
  const directory = process.env.REPLAY_DIRECTORY;
  if (!directory) throw new Error('The replay scenario needs the environment variable REPLAY_DIRECTORY.');
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => ({ fileName: entry.name, filePath: path.resolve(entry.parentPath, entry.name) }))
    .sort((first, second) => first.filePath.localeCompare(second.filePath));
}

/** Lists the JSON and XML files under REPLAY_DIRECTORY that hold a success response. */
export function listRecordings(): Recording[] {
  return listRecordedFiles()
    .filter(({ fileName }) => /\.(json|xml)$/.test(fileName))
    .flatMap((file) => {
      try {
        return [{ ...file, ...parseEnvelope(readFileSync(file.filePath, 'utf8')) }];
      } catch (error) {
        if (error instanceof ProviderError) return []; // A recorded error, or a file that is not a response.
        throw error;
      }
    });
}

/** Serves the bytes of `file` unchanged. */
export function createRecordedResponse({ filePath }: RecordedFile): MockResponse {
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  return { status: 200, contentType, body: readFileSync(filePath) };
}
