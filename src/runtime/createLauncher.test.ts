import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createLauncher } from './createLauncher';

function createOfflineServices(): FakeServices {
  return createFakeServices({
    apiBaseUrl: 'http://server.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    map: null,
  });
}

async function failWakeUp(): Promise<FakeServices> {
  const fakes = createOfflineServices();
  fakes.appState.setForeground(false);
  fakes.foregroundService.startBySystem({ title: 'Alerts are on', body: '', stopLabel: '' });
  jest.spyOn(fakes.locale, 'getLanguageCodes').mockImplementationOnce(() => {
    throw new Error('Simulated failure of getLanguageCodes');
  });

  await expect(createLauncher(fakes).launchRuntime()).rejects.toThrow('Simulated failure');
  return fakes;
}

it('starts one runtime for the entry point and the screen', async () => {
  const launcher = createLauncher(createOfflineServices());

  const [first, second] = await Promise.all([launcher.launchRuntime(), launcher.launchRuntime()]);
  first.stop();

  expect(second).toBe(first);
});

it('stops the service of a wake-up when the runtime cannot start', async () => {
  const { foregroundService } = await failWakeUp();

  expect(foregroundService.isRunning).toBe(false);
});

it('tells the driver when the runtime cannot start in the background', async () => {
  const { notifications } = await failWakeUp();

  expect(notifications.getVisible()).toMatchObject([{ title: 'Alerts did not start' }]);
});
