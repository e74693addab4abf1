import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createLauncher } from './createLauncher';

it('stops the service of a wake-up when the runtime cannot start', async () => {
  const fakes = createFakeServices({
    apiBaseUrl: 'http://server.test',
    fetch: jest.fn(),
    map: null,
  });
  fakes.foregroundService.startBySystem({ title: 'Alerts are on', body: '', stopLabel: '' });
  fakes.locale.getLanguageCodes = () => {
    throw new Error('Simulated failure of getLanguageCodes');
  };

  await expect(createLauncher(fakes).launchRuntime()).rejects.toThrow('Simulated failure');

  expect(fakes.foregroundService.isRunning).toBe(false);
});
