import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename } from 'node:path';

import {
  assertFileContains,
  listFiles,
  OUTPUT_DIRECTORY,
  type Platform,
  PLATFORMS,
  readJson,
  runCommand,
  runReactNative,
} from './common';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

/** A patch reverses cleanly only where it has been applied. */
export function checkPatches(): void {
  runCommand('git', ['apply', '--reverse', '--check', ...listFiles('patches')]);
}

export function checkAutolinking(): void {
  const config = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const nativeLibraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
}

export function checkCodegen(): void {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNative(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
  const generatedFiles = listFiles(outputDirectory);

  // What the app's Kotlin and Objective-C++ modules are written against.
  const expectedTexts = {
    'NativeAudioAndroidSpec.java': 'void requestFocus(Promise promise)',
    'NativeBackgroundStatusAndroidSpec.java': 'boolean wasActivityCreated()',
    'NativeGeofencingSpec.java': 'setRegions(ReadableArray regions, ReadableMap options,',
    'CorsiaSpecs-generated.mm': '@selector(setRegions:options:resolve:reject:)',
    'RCTModuleProviders.mm': '@"Geofencing": @"GeofencingModule"',
  };
  for (const [fileName, expectedText] of Object.entries(expectedTexts)) {
    const path = generatedFiles.find(file => basename(file) === fileName);
    assert(path, `Codegen did not generate ${fileName}`);
    assertFileContains(path, expectedText);
  }
}
