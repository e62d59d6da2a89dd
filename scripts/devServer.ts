import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { EXPO_CLI_PATH, getOfflineEnvironment } from './expoCli';

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves the dev entry minified and without React's development checks. */
export const PRODUCTION_ARGUMENTS = ['--no-dev', '--minify'];

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`expo start exited with code ${child.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * Starts the server of `npm run dev` on a free port, with `extraArguments` for `expo start`.
 * When PREVIEW_URL names a running one, that is used instead and left running.
 */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => {} };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--port', String(port), ...extraArguments],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...getOfflineEnvironment(), NODE_ENV: 'development' },
    },
  );
  const exit = once(child, 'exit');
  async function stopServer(): Promise<void> {
    child.kill();
    await exit;
  }

  try {
    await waitForServer(url, child);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stop: stopServer };
}
