import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';

import { fonts } from '../../src/shared/constants/theme';
import { LANGUAGES } from '../../src/shared/types/language';
import {
  APP_ID,
  assertFileContains,
  findCaptures,
  getComponentName,
  listFiles,
  readJson,
  readText,
  readXml,
} from './common';
import { readXcodeProject, type XcodeProject } from './xcodeProject';

const APP_DIRECTORY = 'ios/Corsia';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const INFO_PLIST_FILE = `${APP_DIRECTORY}/Info.plist`;
/** The icon package's own pod bundles it. */
const ICON_FONT_FILE = 'MaterialDesignIcons.ttf';
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER'];

interface InfoPlist {
  BGTaskSchedulerPermittedIdentifiers: string[];
  UIAppFonts: string[];
  UIBackgroundModes: string[];
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: boolean };
  NSLocationTemporaryUsageDescriptionDictionary: Record<string, string>;
}

function readPlist<Content>(path: string): Content {
  return plist.parse(readXml(path)) as Content;
}

function checkTarget({ sourceFiles, resourceFiles, buildSettings }: XcodeProject): void {
  const appFiles = listFiles(APP_DIRECTORY);
  for (const path of appFiles.filter(file => /\.(swift|mm?)$/.test(file))) {
    assert(sourceFiles.includes(path), `The Xcode target does not compile ${path}`);
  }
  for (const path of [
    ...appFiles.filter(file => /\.(storyboard|strings|xcprivacy)$/.test(file)),
    ...listFiles('src/assets/fonts'),
    ...listFiles('src/assets/sounds'),
  ]) {
    assert(resourceFiles.includes(path), `The Xcode target does not bundle ${path}`);
  }
  for (const settings of buildSettings) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
    for (const name of PATH_SETTINGS) {
      assert(existsSync(`ios/${settings[name]}`), `${name} names no file: ${settings[name]}`);
    }
  }
}

function checkInfoPlist({ resourceFiles }: XcodeProject): void {
  const info = readPlist<InfoPlist>(INFO_PLIST_FILE);
  const fontFiles = Object.values(fonts).map(font => `${font}.ttf`);
  const resourceNames = resourceFiles.map(path => basename(path));

  assert.deepEqual(new Set(info.UIAppFonts), new Set([...fontFiles, ICON_FONT_FILE]));
  for (const fontFile of fontFiles) {
    assert(resourceNames.includes(fontFile), `The Xcode target does not bundle ${fontFile}`);
  }
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'fetch', 'location']);
  // iOS runs no background task whose identifier is missing from Info.plist.
  assert.deepEqual(
    info.BGTaskSchedulerPermittedIdentifiers,
    findCaptures(readText(`${APP_DIRECTORY}/GeofenceMonitor.m`), /TaskId = @"(.+)"/g),
  );
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assertFileContains(INFO_PLIST_FILE, '$(PRODUCT_MODULE_NAME).SceneDelegate');
}

function checkPermissionTexts(): void {
  const info = readPlist<InfoPlist>(INFO_PLIST_FILE);
  const expectedKeys = [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  for (const language of LANGUAGES) {
    const path = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    const translatedKeys = findCaptures(readText(path), /^"(\w+)" = "[^"]+";$/gm);
    for (const key of expectedKeys) {
      assert(translatedKeys.includes(key), `${path} has no text for ${key}`);
    }
  }
}

function checkImages(): void {
  for (const path of listFiles(ASSET_CATALOG).filter(file => file.endsWith('Contents.json'))) {
    const { images = [] } = readJson<{ images?: { filename: string }[] }>(path);
    for (const { filename } of images) {
      assert(existsSync(join(dirname(path), filename)), `${path} names the missing ${filename}`);
    }
  }
  const launchScreen = readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
  for (const name of findCaptures(launchScreen, / image="(\w+)"/g)) {
    assert(existsSync(`${ASSET_CATALOG}/${name}.imageset`), `Launch image ${name} does not exist`);
  }
}

export function checkIosProject(): void {
  const project = readXcodeProject();
  checkTarget(project);
  checkInfoPlist(project);
  checkPermissionTexts();
  checkImages();
  assertFileContains('ios/Podfile', '    raise_deployment_targets(installer)');
  readPlist(`${APP_DIRECTORY}/Corsia.entitlements`);
  readPlist(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  readXml('ios/Corsia.xcodeproj/xcshareddata/xcschemes/Corsia.xcscheme');
  assertFileContains(
    `${APP_DIRECTORY}/SceneDelegate.swift`,
    `withModuleName: "${getComponentName()}"`,
  );
}
