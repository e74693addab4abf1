import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { NATIVE_LIBRARIES } from './nativeLibraries';

const FONTS_DIRECTORY = 'src/assets/fonts';
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
/** The innermost package of a path. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export interface LicenceEntry {
  name: string;
  /** An SPDX identifier, or the name of proprietary terms. */
  licence: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}

interface PackageManifest {
  name: string;
  license: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function readLicenceText(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function collectPackageLicence(directory: string): LicenceEntry {
  const { name, license } = readManifest(directory);
  const fileName = readdirSync(directory).find(entry => LICENCE_FILE_PATTERN.test(entry));
  return {
    name,
    licence: license,
    text: fileName ? readLicenceText(join(directory, fileName)) : null,
  };
}

/** "BarlowSemiCondensed-Bold.ttf" gives "Barlow Semi Condensed". */
function getFontFamily(fileName: string): string {
  return fileName.replace(/-.*$/, '').replace(/([a-z])([A-Z])/g, '$1 $2');
}

/** One entry for each family in `FONTS_DIRECTORY`. They share its `OFL.txt`. */
function collectFontLicences(): LicenceEntry[] {
  const fontFiles = readdirSync(FONTS_DIRECTORY).filter(entry => entry.endsWith('.ttf'));
  const families = new Set(fontFiles.map(getFontFamily));
  const text = readLicenceText(join(FONTS_DIRECTORY, 'OFL.txt'));
  return [...families].sort().map(name => ({ name, licence: 'OFL-1.1', text }));
}

/**
 * The fonts, the native libraries, the direct dependencies and each package that has one of
 * `bundledModules`. Paths are relative to the repository root.
 */
export function collectLicences(bundledModules: string[]): LicenceEntry[] {
  const directories = new Set([
    ...Object.keys(readManifest('.').dependencies).map(name => join('node_modules', name)),
    ...bundledModules.flatMap(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []),
  ]);
  // Two versions of a package give one entry.
  const packages = new Map(
    [...directories].map(collectPackageLicence).map(entry => [entry.name, entry]),
  );
  const names = [...packages.keys()].sort();
  return [...collectFontLicences(), ...names.map(name => packages.get(name)!), ...NATIVE_LIBRARIES];
}
