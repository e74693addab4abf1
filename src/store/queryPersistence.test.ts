import { createEvent } from '../../dev/testing/factories';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';
import { DAY_MS, MINUTE_MS } from '../shared/constants/units';

function startWithOneEvent() {
  return startTestRuntime({ data: { events: [createEvent({ id: 'cached' })] } });
}

function getCachedEventIds({ runtime: { store } }: TestPhone) {
  return store.queryClient.getQueryData(store.queries.events.queryKey)?.map(event => event.id);
}

it('restores the cache offline a week later', async () => {
  const phone = await startWithOneEvent();
  await phone.setOnline(false);

  await phone.restart({ afterMs: 7 * DAY_MS });

  expect(getCachedEventIds(phone)).toEqual(['cached']);
});

it('restores the time of the last successful fetch', async () => {
  const phone = await startWithOneEvent();
  const fetchedAtMs = Date.now();
  await phone.setOnline(false);

  await phone.restart({ afterMs: DAY_MS });

  const { queryClient, queries } = phone.runtime.store;
  expect(queryClient.getQueryState(queries.events.queryKey)?.dataUpdatedAt).toBe(fetchedAtMs);
});

it('keeps the cache after a failed refresh and a restart', async () => {
  const phone = await startWithOneEvent();
  phone.server.setFault({ type: 'refuse', status: 500 });
  await phone.advanceTime(2 * MINUTE_MS);

  await phone.restart();

  expect(getCachedEventIds(phone)).toEqual(['cached']);
});

it.each(['html', 'truncated_json'] as const)('keeps the cache when the reply is %s', async body => {
  const phone = await startWithOneEvent();
  phone.server.data.events = [createEvent({ id: 'new' })];
  phone.server.setFault({ type: 'malformed', body });

  await phone.advanceTime(MINUTE_MS);

  expect(getCachedEventIds(phone)).toEqual(['cached']);
});

it('restores the other queries when one stored query is corrupt', async () => {
  const phone = await startWithOneEvent();
  await phone.setOnline(false);
  await phone.fakes.storage.setItem('query:staticData', '{"clientSta');

  await phone.restart();

  expect(getCachedEventIds(phone)).toEqual(['cached']);
});

it('fetches the road again when its cache has another shape', async () => {
  const phone = await startWithOneEvent();
  const { items } = phone.fakes.storage;
  items.set('query:staticData', items.get('query:staticData')!.replace('"segments"', '"lines"'));

  await phone.restart();

  expect(phone.server.getRequests('/static')).toHaveLength(2);
});

it('fetches the road again when its cache has an earlier format', async () => {
  const phone = await startWithOneEvent();
  const { items } = phone.fakes.storage;
  items.set(
    'query:staticData',
    items.get('query:staticData')!.replace('"buster":"2"', '"buster":""'),
  );

  await phone.restart();

  expect(phone.server.getRequests('/static')).toHaveLength(2);
});
