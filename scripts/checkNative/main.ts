import { mkdirSync, rmSync } from 'node:fs';

import { checkAndroidProject } from './androidProject';
import { checkBundleScenarios } from './bundleScenarios';
import { getErrorMessage, OUTPUT_DIRECTORY } from './common';
import { checkIosProject } from './iosProject';
import { checkAutolinking, checkCodegen, checkPatches } from './libraries';
import { checkLicences } from './licences';
import { checkReleaseBundle } from './releaseBundle';
import { checkSyntax } from './syntax';

/** A check throws on failure, and may return a summary to print. None needs a phone SDK. */
const CHECKS: Record<string, () => Promise<string> | string | void> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Library patches': checkPatches,
  'Native syntax': checkSyntax,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android release bundle': () => checkReleaseBundle('android'),
  'Android scenarios': () => checkBundleScenarios('android'),
  'iOS release bundle': () => checkReleaseBundle('ios'),
  'iOS scenarios': () => checkBundleScenarios('ios'),
  Licences: checkLicences,
};

async function runChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      const summary = await runCheck();
      console.log(summary ? `PASS ${name}: ${summary}` : `PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
