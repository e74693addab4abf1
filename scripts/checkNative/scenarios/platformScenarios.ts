import assert from 'node:assert/strict';

import { MINUTE_MS, SECOND_MS } from '../../../src/shared/constants/units';
import {
  approachCheckpoint,
  assertNotification,
  launchAndLock,
  launchByGeofence,
  type Scenarios,
} from './commonScenarios';

export const ANDROID_SCENARIOS: Scenarios = {
  'locking the phone while the app starts still starts the service': async phone => {
    phone.system.isForeground = false;
    phone.system.startExemptionEndMs = Infinity;

    const app = await phone.launchApp();

    assert(app.service.isRunning(), 'The service is not running');
  },

  'a refused start is announced while timers are paused': async phone => {
    phone.system.isForeground = false;

    await phone.launchApp();

    assertNotification(phone, /Alerts have stopped/, true);
  },

  'a launch for another headless task starts nothing': async phone => {
    Object.assign(phone.system, { isForeground: false, wasActivityCreated: false });

    const app = await phone.launchApp();

    assert(!app.location.isObserving(), 'Location is on');
    assert.deepEqual(app.warnings, []);
    assert.equal(phone.system.notifications.size, 0);
  },

  'a service that the system stops is restarted where Android allows it': async phone => {
    const app = await launchAndLock(phone);
    phone.system.startExemptionEndMs = Infinity;

    app.service.stopBySystem();
    await approachCheckpoint(app);

    assert.equal(app.audio.playbacks.length, 1);
  },

  'a service that cannot be restarted is announced': async phone => {
    const app = await launchAndLock(phone);
    await app.advanceTime(MINUTE_MS);

    app.service.stopBySystem();
    await app.advanceTime(SECOND_MS);

    assertNotification(phone, /Alerts have stopped/, true);
    assert.equal(app.service.getNotification(), null);
  },

  'reopening the app starts a stopped service again': async phone => {
    const app = await launchAndLock(phone);
    await app.advanceTime(MINUTE_MS);
    app.service.stopBySystem();
    await app.advanceTime(SECOND_MS);

    await app.setForeground(true);

    assert(app.service.isRunning(), 'The service is not running');
  },

  'Battery Saver is announced when it stops the fixes': async phone => {
    const app = await launchAndLock(phone);
    await app.drive(1, 1.2);

    phone.system.isBatterySaverOn = true;
    await app.drive(1.2, 3);

    assertNotification(phone, /Battery Saver/, true);
  },

  'the Stop action ends a service that a geofence started': async phone => {
    const app = await launchByGeofence(phone);
    assert.equal(app.service.getNotification()?.stopActionTitle, 'Stop');

    app.service.pressStop();
    await app.advanceTime(SECOND_MS);

    assert(!app.service.isRunning(), 'The service is still running');
    assert(!app.service.hasHeadlessTask(), 'A headless task is still running');
  },
};

export const IOS_SCENARIOS: Scenarios = {
  'a wake-up without fixes leaves the one-tap notification': async phone => {
    const app = await launchByGeofence(phone);

    await app.advanceTime(MINUTE_MS);

    assertNotification(phone, /Tap to start alerts/, true);
  },

  'a second region event does not cancel the one-tap notification': async phone => {
    const app = await launchByGeofence(phone);

    app.location.beginIosWakeUp();
    await app.advanceTime(MINUTE_MS + SECOND_MS);

    assertNotification(phone, /Tap to start alerts/, true);
  },

  'a wake-up with fixes cancels the one-tap notification': async phone => {
    const app = await launchByGeofence(phone);

    await app.drive(1, 3);

    assert.equal(phone.system.notifications.size, 0);
  },

  'a region event resumes a paused process': async phone => {
    const app = await launchAndLock(phone);
    await app.advanceTime(10 * MINUTE_MS);
    assert(!app.location.isObserving(), 'Location is still on');

    app.location.beginIosWakeUp();
    await approachCheckpoint(app);

    assert.equal(app.audio.playbacks.length, 1);
  },
};
