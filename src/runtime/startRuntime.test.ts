import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import * as network from '../domain/road/network';

afterEach(() => {
  jest.restoreAllMocks();
});

it('starts without the cache, and fetches the road again, when the cached road throws', async () => {
  const phone = await startTestRuntime();
  const { items } = phone.fakes.storage;
  items.set('query:staticData', items.get('query:staticData')!.replace('w-alpha-bravo', 'invalid'));
  const { getRoadNetwork } = network;
  jest.spyOn(network, 'getRoadNetwork').mockImplementation(segments => {
    if (segments[0]?.id === 'invalid') {
      throw new RangeError('The road is invalid');
    }
    return getRoadNetwork(segments);
  });

  await phone.restart();
  await phone.drive({ fromKm: 10, toKm: 10.05 });

  expect(phone.runtime.store.tracking.getState().position).not.toBeNull();
});
