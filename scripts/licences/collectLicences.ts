import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FONTS_DIRECTORY = 'src/assets/fonts';
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

interface LicenceEntry {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}

/** The icon package's licence file covers its code, not the font that it ships. */
const ICON_FONT: LicenceEntry = {
  name: 'Material Design Icons by Pictogrammers',
  licence: 'Apache-2.0',
  text: null,
};

interface PackageManifest {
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

function collectPackageLicence(name: string): LicenceEntry {
  const directory = join('node_modules', name);
  const fileName = readdirSync(directory).find(entry => LICENCE_FILE_PATTERN.test(entry));
  return {
    name,
    licence: readManifest(directory).license,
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

/** The app's fonts and direct dependencies. Paths are relative to the repository root. */
export function collectLicences(): LicenceEntry[] {
  const packageNames = Object.keys(readManifest('.').dependencies);
  return [...collectFontLicences(), ICON_FONT, ...packageNames.map(collectPackageLicence)];
}
