/** The preview's counterpart of index.js: the app on browser stand-ins and the real server. */
import { createLauncher } from '../../src/runtime/createLauncher';
import type { Runtime } from '../../src/runtime/startRuntime';
import type { FakeServices } from '../fakes/createFakeServices';
import { type ActivityLog, createActivityLog } from './phone/activityLog';
import { createPreviewFakes, createPreviewServices } from './phone/createPreviewServices';
import { renderPhone } from './phone/renderPhone';

/** What the simulator, in the parent page, controls. */
export interface PreviewPhone {
  fakes: FakeServices;
  activityLog: ActivityLog;
  runtime: Runtime;
}

declare global {
  interface Window {
    previewPhone?: Promise<PreviewPhone>;
  }
}

async function launchPhone(): Promise<PreviewPhone> {
  const fakes = createPreviewFakes();
  const activityLog = createActivityLog();
  const launcher = createLauncher(await createPreviewServices(fakes, activityLog));
  renderPhone(fakes, launcher);
  return { fakes, activityLog, runtime: await launcher.launchRuntime() };
}

window.previewPhone = launchPhone();
