import assert from 'node:assert/strict';
import { Script } from 'node:vm';

import { getBundlePath, getErrorMessage, type Platform, readText } from './common';
import { createBundlePhone } from './scenarios/bundlePhone';
import { COMMON_SCENARIOS } from './scenarios/commonScenarios';
import { ANDROID_SCENARIOS, IOS_SCENARIOS } from './scenarios/platformScenarios';

const PLATFORM_SCENARIOS = { android: ANDROID_SCENARIOS, ios: IOS_SCENARIOS };

/** Runs the release bundle on fake native modules, with a new phone and server for each scenario. */
export async function checkBundleScenarios(platform: Platform): Promise<string> {
  const filename = getBundlePath(platform);
  const bundle = new Script(readText(filename), { filename });
  const scenarios = Object.entries({ ...COMMON_SCENARIOS, ...PLATFORM_SCENARIOS[platform] });
  const failures: string[] = [];

  for (const [name, runScenario] of scenarios) {
    const phone = await createBundlePhone(bundle, platform);
    try {
      await runScenario(phone);
    } catch (error) {
      failures.push(`\n  ${name}: ${getErrorMessage(error)}`, ...phone.getWarnings());
    } finally {
      await phone.server.close();
    }
  }
  assert(failures.length === 0, failures.join('\n    '));
  return `${scenarios.length} passed`;
}
