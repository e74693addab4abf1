import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import {
  getBundlePath,
  OUTPUT_DIRECTORY,
  type Platform,
  readJson,
  runCommand,
  runReactNative,
} from './common';

const BYTES_PER_MB = 1_000_000;
export const MAX_BYTECODE_MB = 6;
const MAX_WORKER_COUNT = 2;
const DEVELOPMENT_ONLY_MODULE =
  /^(dev|e2e|benchmarks)\/|^src\/.*\.test\.|node_modules\/(react-native-web|react-dom|leaflet)\//;

const HERMES_COMPILER_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_DIRECTORY}/hermesc`;

export function getBytecodePath(platform: Platform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.hbc`;
}

export function getSizeMb(path: string): number {
  return statSync(path).size / BYTES_PER_MB;
}

/** The source files in the bundle that `buildReleaseBundle` wrote, relative to the repository. */
export function readBundledModules(platform: Platform): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
  return sources.map(source => relative('.', source));
}

function checkBundledModules(modules: string[]): void {
  assert(modules.includes('src/native/createServices.ts'), 'The bundle has no native services');
  const unexpectedModules = modules.filter(path => DEVELOPMENT_ONLY_MODULE.test(path));
  assert(
    unexpectedModules.length === 0,
    `The bundle has development code: ${unexpectedModules.join(', ')}`,
  );
}

/** Builds with the options of Gradle's and Xcode's release builds. */
export function buildReleaseBundle(platform: Platform): void {
  const bundlePath = getBundlePath(platform);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${MAX_WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
}

/** Builds the bundle and its bytecode, and returns their sizes. */
export function checkReleaseBundle(platform: Platform): string {
  const bundlePath = getBundlePath(platform);
  const bytecodePath = getBytecodePath(platform);
  buildReleaseBundle(platform);
  checkBundledModules(readBundledModules(platform));

  const compilerFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(HERMES_COMPILER, [...compilerFlags, '-out', bytecodePath, bundlePath]);
  const bytecodeMb = getSizeMb(bytecodePath);
  const sizes = `JavaScript ${getSizeMb(bundlePath).toFixed(2)} MB, Hermes bytecode ${bytecodeMb.toFixed(2)} MB`;
  assert(bytecodeMb <= MAX_BYTECODE_MB, `${sizes}; the bytecode limit is ${MAX_BYTECODE_MB} MB`);
  return sizes;
}
