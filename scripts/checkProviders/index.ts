// Calls each live operation once with the key in DATA_GO_KR_SERVICE_KEY, through the app's client and parsers.

import axios from 'axios';
import { existsSync } from 'node:fs';

import { createApiClient } from '@/api/client';
import { createFrameCache } from '@/services/frameCache';
import { DATA_GO_KR_URL } from '@/services/services';

import { checkProviders } from './checks';
import { createFakeFrameStorage } from '../../dev/fakes/fakeFrameStorage';

async function downloadBytes(url: string, signal: AbortSignal): Promise<Uint8Array> {
  return new Uint8Array((await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer', signal })).data);
}

if (existsSync('.env')) process.loadEnvFile();
const serviceKey = process.env.DATA_GO_KR_SERVICE_KEY?.trim();
if (!serviceKey) {
  console.error('DATA_GO_KR_SERVICE_KEY is not set. Put it in .env, as .env.example shows.');
  process.exit(1);
}

const context = {
  client: createApiClient({ baseUrl: DATA_GO_KR_URL, serviceKey }),
  frameCache: createFrameCache(createFakeFrameStorage(downloadBytes)),
  now: new Date(),
};
void checkProviders(context, console.log).then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1));
