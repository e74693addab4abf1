import assert from 'node:assert/strict';

import { DOCUMENT_DIRECTORY } from '../../../dev/fakes/nativeModules/device';
import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { createStoredReport } from '../../../dev/testing/submissionFactories';
import { MINUTE_MS, SECOND_MS } from '../../../src/shared/constants/units';
import { getComponentName } from '../common';
import { type BundlePhone, CHECKPOINT_KM, type RunningApp } from './bundlePhone';

export type Scenarios = Record<string, (phone: BundlePhone) => Promise<void>>;

export function approachCheckpoint(app: RunningApp): Promise<void> {
  return app.drive(CHECKPOINT_KM - 0.7, CHECKPOINT_KM - 0.3);
}

export function assertNotification(
  { system }: BundlePhone,
  title: RegExp,
  hasSound: boolean,
): void {
  const notifications = [...system.notifications.values()];
  assert(
    notifications.some(posted => title.test(posted.title) && posted.hasSound === hasSound),
    `Expected ${title} with hasSound ${hasSound}, but got ${JSON.stringify(notifications)}`,
  );
}

export async function launchAndLock(phone: BundlePhone): Promise<RunningApp> {
  const app = await phone.launchApp();
  await app.setForeground(false);
  return app;
}

/** Opens the app once, so that it has the road. A geofence event then launches a new process. */
export async function launchByGeofence(phone: BundlePhone): Promise<RunningApp> {
  await phone.launchApp();
  Object.assign(phone.system, { isForeground: false, wasActivityCreated: false });
  return phone.launchApp(
    phone.system.platform === 'android'
      ? { afterLoad: app => app.service.startByGeofence() }
      : { beforeLoad: app => app.location.beginIosWakeUp() },
  );
}

export const COMMON_SCENARIOS: Scenarios = {
  'a normal launch registers the component and the geofences': async phone => {
    const app = await phone.launchApp();

    assert(app.getAppKeys().includes(getComponentName()), 'No component is registered');
    assert(app.location.getRegions().length > 0, 'No region is registered');
    assert.deepEqual(app.warnings, []);
  },

  'a background drive gives a notification and a tone over lowered music': async phone => {
    const app = await launchAndLock(phone);

    await approachCheckpoint(app);

    assertNotification(phone, /checkpoint/, false);
    assert.equal(app.audio.playbacks.length, 1);
    assert(app.audio.playbacks[0]?.hasLoweredMusic, 'The tone did not lower music');
    assert(!app.audio.isMusicLowered(), 'Music stayed lowered');
    assert.deepEqual(app.warnings, []);
  },

  'a launch by a geofence, with no activity or scene, alerts': async phone => {
    const app = await launchByGeofence(phone);

    await approachCheckpoint(app);

    assert.equal(app.audio.playbacks.length, 1);
    assert.deepEqual(app.warnings, []);
  },

  'a launch by a geofence that no drive follows ends after 5 min': async phone => {
    const app = await launchByGeofence(phone);

    await app.advanceTime(5 * MINUTE_MS);

    assert(!app.location.isObserving(), 'Location is still on');
    assert(!app.service.isRunning(), 'The service is still running');
  },

  'a media volume of 0 moves the sound to the notification': async phone => {
    const app = await launchAndLock(phone);
    phone.system.mediaVolume = 0;

    await approachCheckpoint(app);

    assertNotification(phone, /checkpoint/, true);
  },

  'a ringing call gives the notification a sound': async phone => {
    const app = await launchAndLock(phone);
    phone.system.audioMode = 1;

    await approachCheckpoint(app);

    assertNotification(phone, /checkpoint/, true);
  },

  'two checkpoints 50 m apart are both spoken to the end': async phone => {
    phone.server.data.checkpoints.push(createCheckpoint({ id: 'next', km: CHECKPOINT_KM + 0.05 }));
    await phone.seedStorage(store => store.settings.setState({ spokenAlerts: true }));
    const app = await launchAndLock(phone);

    await approachCheckpoint(app);
    await app.advanceTime(5 * SECOND_MS);

    const endedPlaybacks = app.audio.playbacks.filter(({ hasEnded }) => hasEnded);
    assert.equal(endedPlaybacks.length, 4, JSON.stringify(app.audio.playbacks));
  },

  'a hazard arrives through the WebSocket': async phone => {
    const app = await launchAndLock(phone);
    await app.drive(1, 1.1);
    await app.waitUntil('the socket is connected', () => phone.server.getSocketCount() === 1);
    await app.drive(1.1, 1.2);

    phone.server.publishEvent(createEvent({ type: 'accident', startKm: 2.5, endKm: 2.6 }));
    await app.drive(1.2, 1.5);

    assert.match(app.audio.playbacks[0]?.name ?? 'no tone', /hazard_alert/);
  },

  'a queued report is uploaded with its photo': async phone => {
    const report = createStoredReport({ status: 'sending', photoIds: ['photo'] });
    phone.system.files.set(`${DOCUMENT_DIRECTORY}/report-photos/photo.jpg`, Buffer.from('JPEG'));
    await phone.seedStorage(store => store.reports.setState({ reports: [report] }));

    const app = await phone.launchApp();
    await app.waitUntil('the app has stored the reply', () =>
      Boolean(phone.system.storage.get('reports')?.includes('"status":"pending"')),
    );

    const [received] = phone.server.data.reports;
    assert.equal(received?.text, report.text);
    assert.equal(received.photoUrls.length, 1);
  },
};
