import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const APP_ID = 'app.corsia.driver';
export const OUTPUT_DIRECTORY = 'build/native';
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

export function getBundlePath(platform: Platform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.js`;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readJson<Content>(path: string): Content {
  return JSON.parse(readText(path)) as Content;
}

export function readXml(path: string): string {
  const xml = readText(path);
  const result = XMLValidator.validate(xml);
  assert(result === true, `${path} is not well-formed XML: ${JSON.stringify(result)}`);
  return xml;
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

export function assertFileContains(path: string, expectedText: string): void {
  assert(readText(path).includes(expectedText), `${path} does not contain ${expectedText}`);
}

export function getComponentName(): string {
  return readJson<{ name: string }>('app.json').name;
}

/** Returns stdout. The error of a failed command includes its stderr. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
