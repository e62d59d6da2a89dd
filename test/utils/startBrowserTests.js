const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { startDevServer } = tsx.require('../../scripts/devServer.ts', __filename);

/** Jest's global setup: one dev server for all browser tests, replaying from the recorded responses. */
module.exports = async function startBrowserTests() {
  process.env.REPLAY_DIRECTORY = path.resolve(process.env.SHARED_DIRECTORY ?? '../shared', 'samples');
  globalThis.devServer = await startDevServer();
  process.env.PREVIEW_URL = globalThis.devServer.url;
};
