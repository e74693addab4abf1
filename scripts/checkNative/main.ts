import { mkdirSync, rmSync } from 'node:fs';

import { checkAndroidProject } from './androidProject';
import { OUTPUT_DIRECTORY } from './common';
import { checkIosProject } from './iosProject';
import { checkAutolinking, checkCodegen, checkPatches } from './libraries';
import { checkReleaseBundle } from './releaseBundle';

/** A check throws on failure, and may return a summary to print. None needs a phone SDK. */
const CHECKS: Record<string, () => string | void> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Library patches': checkPatches,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android release bundle': () => checkReleaseBundle('android'),
  'iOS release bundle': () => checkReleaseBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    const summary = runCheck();
    console.log(summary ? `PASS ${name}: ${summary}` : `PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
