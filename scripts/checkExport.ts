// Exports the production bundles of both platforms, and checks what they contain and the size of Android's.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { printFigure } from './bench/measure';
import { EXPO_CLI_PATH, getOfflineEnvironment } from './expoCli';

const MAX_ANDROID_BYTES = 10_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function checkSources(outputDirectory: string, platform: string, { bundle }: PlatformFiles): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(outputDirectory, `${bundle}.map`), 'utf8'),
  );
  assert.ok(
    sources.includes('/src/services/deviceServices.ts'),
    `The ${platform} bundle lacks the device services.`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code.`);
  console.log(`The ${platform} bundle has ${sources.length} modules, and none from dev/, test/ or scripts/.`);
}

function checkAndroidSize(outputDirectory: string, { bundle, assets }: PlatformFiles): void {
  const getSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  const assetBytes = [...new Set(assets.map((asset) => asset.path))].reduce(
    (sum, file) => sum + getSize(file),
    0,
  );
  const totalBytes = getSize(bundle) + assetBytes;
  printFigure('Android export: bytecode', getSize(bundle) / 1e6, 'MB');
  printFigure(
    'Android export: bytecode and assets',
    totalBytes / 1e6,
    'MB',
    `at most ${MAX_ANDROID_BYTES / 1e6} MB`,
  );
  assert.ok(totalBytes <= MAX_ANDROID_BYTES, `The Android export has ${totalBytes} bytes.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cheoma-export-'));
try {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', outputDirectory],
    {
      env: getOfflineEnvironment(),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata }: { fileMetadata: Record<'ios' | 'android', PlatformFiles> } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  checkSources(outputDirectory, 'iOS', fileMetadata.ios);
  checkSources(outputDirectory, 'Android', fileMetadata.android);
  checkAndroidSize(outputDirectory, fileMetadata.android);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
