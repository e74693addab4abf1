import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeMap } from '../../dev/fakes/map';
import { createLauncher, type Launcher } from '../runtime/createLauncher';
import { App } from './App';

let fakes: FakeServices;
let launcher: Launcher;
let subscribeToNetwork: jest.SpyInstance;

function finishLaunch(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  fakes = createFakeServices({
    apiBaseUrl: 'http://server.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    map: createFakeMap(),
  });
  launcher = createLauncher(fakes);
  subscribeToNetwork = jest.spyOn(fakes.network, 'subscribe').mockImplementation(() => {
    throw new Error('The native module is missing');
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a failed start', () => {
  it("is explained in the phone's language", async () => {
    fakes.locale.languageCodes = ['it'];

    render(<App launcher={launcher} />);
    await finishLaunch();

    expect(screen.getByText('Corsia non si è avviata')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    render(<App launcher={launcher} />);
    await finishLaunch();
    subscribeToNetwork.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await finishLaunch();

    expect(screen.getByLabelText(/^Step 1/)).toBeOnTheScreen();
  });
});
