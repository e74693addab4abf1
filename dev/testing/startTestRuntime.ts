import { startTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** The real runtime on fakes, the mock server and fake timers, with no component mounted. */
export function startTestRuntime(options: TestPhoneOptions = {}): Promise<TestPhone> {
  return startTestPhone(options, { map: null, runStep: step => step() });
}
