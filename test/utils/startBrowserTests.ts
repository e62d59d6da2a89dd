import { getReferencePath } from './referenceFiles';
import { type DevServer, startDevServer } from '../../scripts/devServer';

declare global {
  var devServer: DevServer;
}

/** Jest's global setup: one dev server for all browser tests. */
export default async function startBrowserTests(): Promise<void> {
  process.env.REPLAY_DIRECTORY = getReferencePath('samples');
  globalThis.devServer = await startDevServer();
  process.env.PREVIEW_URL = globalThis.devServer.url;
}
