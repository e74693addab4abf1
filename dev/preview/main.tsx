/** The preview's counterpart of index.js: the app on browser stand-ins and the real server. */
import { type Runtime, startRuntime } from '../../src/runtime/startRuntime';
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

const fakes = createPreviewFakes();
const activityLog = createActivityLog();
const runtimePromise = createPreviewServices(fakes, activityLog).then(startRuntime);

renderPhone(fakes, runtimePromise);
window.previewPhone = runtimePromise.then(runtime => ({ fakes, activityLog, runtime }));
