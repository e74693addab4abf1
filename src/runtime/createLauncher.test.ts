import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createLauncher } from './createLauncher';

async function failWakeUp(): Promise<FakeServices> {
  const fakes = createFakeServices({
    apiBaseUrl: 'http://server.test',
    fetch: jest.fn(),
    map: null,
  });
  fakes.appState.setForeground(false);
  fakes.foregroundService.startBySystem({ title: 'Alerts are on', body: '', stopLabel: '' });
  jest.spyOn(fakes.locale, 'getLanguageCodes').mockImplementationOnce(() => {
    throw new Error('Simulated failure of getLanguageCodes');
  });

  await expect(createLauncher(fakes).launchRuntime()).rejects.toThrow('Simulated failure');
  return fakes;
}

it('stops the service of a wake-up when the runtime cannot start', async () => {
  const { foregroundService } = await failWakeUp();

  expect(foregroundService.isRunning).toBe(false);
});

it('tells the driver when the runtime cannot start in the background', async () => {
  const { notifications } = await failWakeUp();

  expect(notifications.getVisible()).toMatchObject([{ title: 'Alerts did not start' }]);
});
