import { validate as isUuid } from 'uuid';

import { startTestRuntime } from '../../dev/testing/startTestRuntime';

describe('device id', () => {
  it('survives a restart', async () => {
    const phone = await startTestRuntime();
    const { deviceId } = phone.runtime.store;

    await phone.restart();

    expect(phone.runtime.store.deviceId).toBe(deviceId);
  });

  it('survives when every other stored entry is corrupt', async () => {
    const phone = await startTestRuntime();
    const { deviceId } = phone.runtime.store;
    for (const key of ['settings', 'commute', 'reports', 'rescue', 'alertLog', 'query:events']) {
      await phone.fakes.storage.setItem(key, '{"state":');
    }

    await phone.restart();

    expect(phone.runtime.store.deviceId).toBe(deviceId);
  });

  it('survives a launch on which storage cannot be read', async () => {
    const phone = await startTestRuntime();
    const { deviceId } = phone.runtime.store;
    phone.fakes.storage.reads.shouldFail = true;
    await phone.restart();
    phone.fakes.storage.reads.shouldFail = false;

    await phone.restart();

    expect(phone.runtime.store.deviceId).toBe(deviceId);
  });

  it('is created when storage is full', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        fakes.storage.writes.shouldFail = true;
      },
    });

    expect(isUuid(phone.runtime.store.deviceId)).toBe(true);
  });
});

describe('settings', () => {
  it('start with the default values', async () => {
    const phone = await startTestRuntime();

    expect(phone.runtime.store.settings.getState()).toMatchObject({
      soundOn: true,
      volume: 0.8,
      alertDistanceM: 500,
      mobileAlerts: true,
      backgroundAlerts: true,
      hazardAlerts: true,
      spokenAlerts: false,
      dataSaver: false,
    });
  });

  it.each([300, 500, 800] as const)('accept an alert distance of %d m', async alertDistanceM => {
    const phone = await startTestRuntime({ settings: { alertDistanceM } });

    expect(phone.runtime.store.settings.getState().alertDistanceM).toBe(alertDistanceM);
  });

  it('keep the intact fields when one stored field is invalid', async () => {
    const stored = JSON.stringify({ version: 1, state: { volume: 'loud', alertDistanceM: 800 } });

    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => fakes.storage.setItem('settings', stored),
    });

    expect(phone.runtime.store.settings.getState()).toMatchObject({
      volume: 0.8,
      alertDistanceM: 800,
    });
  });

  it('are not overwritten after a launch on which storage cannot be read', async () => {
    const phone = await startTestRuntime({ settings: { alertDistanceM: 800 } });
    phone.fakes.storage.reads.shouldFail = true;
    await phone.restart();
    await phone.runAction(() => phone.runtime.store.settings.setState({ dataSaver: true }));
    phone.fakes.storage.reads.shouldFail = false;

    await phone.restart();

    expect(phone.runtime.store.settings.getState().alertDistanceM).toBe(800);
  });

  it('report a change that full storage could not save', async () => {
    const phone = await startTestRuntime();
    const { settings } = phone.runtime.store;
    phone.fakes.storage.writes.shouldFail = true;

    settings.setState({ dataSaver: true });

    expect(await settings.waitUntilSaved()).toBe(false);
  });
});

describe('language', () => {
  it('follows the first supported language of the phone', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        fakes.locale.languageCodes = ['de', 'it', 'en'];
      },
    });

    expect(phone.runtime.store.i18n.language).toBe('it');
  });

  it('changes at once with the setting', async () => {
    const phone = await startTestRuntime();

    await phone.runAction(() => phone.runtime.store.settings.setState({ language: 'it' }));

    expect(phone.runtime.store.i18n.language).toBe('it');
  });
});
