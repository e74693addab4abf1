import type { QueryState } from '@tanstack/react-query';

import { getTones } from '../../../dev/testing/phoneQueries';
import { createEvent } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import type { TrafficEvent } from '../../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import { refreshQuery } from '../../store/queries';

function enterRoad(phone: TestPhone): Promise<void> {
  return phone.drive({ fromKm: 10.48, toKm: 10.5 });
}

async function startOnRoad(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await startTestRuntime(options);
  await enterRoad(phone);
  return phone;
}

function getEventsState({ runtime: { store } }: TestPhone): QueryState<TrafficEvent[]> | undefined {
  return store.queryClient.getQueryState(store.queries.events.queryKey);
}

/** Emits on the socket only, as if the server's event list were still cached. */
function pushEvent(phone: TestPhone, event = createEvent()): Promise<void> {
  return phone.perform(() => phone.fakes.socket.emitAlert(event));
}

function pollEvents(phone: TestPhone): Promise<void> {
  const { queryClient, queries } = phone.runtime.store;
  return phone.perform(() => refreshQuery(queryClient, queries.events));
}

it('is connected only while on the road', async () => {
  const phone = await startTestRuntime();
  expect(phone.fakes.socket.isConnected()).toBe(false);

  await enterRoad(phone);
  expect(phone.fakes.socket.isConnected()).toBe(true);

  await phone.leaveRoad();
  expect(phone.fakes.socket.isConnected()).toBe(false);
});

it.each([true, false])(
  'alerts at once, without a poll or a fix: foreground %s',
  async isForeground => {
    const phone = await startOnRoad();
    await phone.setForeground(isForeground);

    await pushEvent(phone);

    expect(getTones(phone)).toEqual(['hazard']);
  },
);

it('fetches what was published while the socket was down', async () => {
  const phone = await startOnRoad();
  await phone.perform(() => phone.fakes.socket.setReachable(false));
  await phone.perform(() => phone.server.publishEvent(createEvent()));

  await phone.perform(() => phone.fakes.socket.setReachable(true));

  expect(getTones(phone)).toEqual(['hazard']);
});

describe('a pushed event', () => {
  it('replaces its cached copy', async () => {
    const roadwork = createEvent({ type: 'roadwork' });
    const phone = await startOnRoad({ data: { events: [roadwork] } });

    await pushEvent(phone, { ...roadwork, type: 'closure' });

    expect(getEventsState(phone)?.data).toEqual([{ ...roadwork, type: 'closure' }]);
  });

  it('survives a poll answered from an older cache, without a second alert', async () => {
    const phone = await startOnRoad();
    await pushEvent(phone);
    await phone.advanceTime(30 * SECOND_MS);

    await pollEvents(phone);

    expect(getEventsState(phone)?.data).toHaveLength(1);
    expect(getTones(phone)).toEqual(['hazard']);
  });

  it('survives a poll that was in flight', async () => {
    const phone = await startOnRoad();
    phone.server.setFault({ type: 'delay', delayMs: SECOND_MS });
    await pollEvents(phone);

    await pushEvent(phone);
    await phone.advanceTime(SECOND_MS);

    expect(getEventsState(phone)).toMatchObject({
      fetchStatus: 'idle',
      data: [{ type: 'accident' }],
    });
  });

  it('is replaced by the newer copy in a poll', async () => {
    const event = createEvent();
    const phone = await startOnRoad();
    await pushEvent(phone, event);
    phone.server.data.events = [{ ...event, description: 'Both lanes closed' }];

    await pollEvents(phone);

    expect(getEventsState(phone)?.data).toMatchObject([{ description: 'Both lanes closed' }]);
  });

  it('is removed by a later poll that lacks it', async () => {
    const phone = await startOnRoad();
    await pushEvent(phone);
    await phone.advanceTime(31 * SECOND_MS);

    await pollEvents(phone);

    expect(getEventsState(phone)?.data).toEqual([]);
  });

  it("leaves the list's fetch time and error as they are", async () => {
    const phone = await startOnRoad();
    const fetchedAtMs = Date.now();
    phone.server.setFault({ type: 'unreachable' });
    await phone.advanceTime(SECOND_MS);
    await pollEvents(phone);

    await pushEvent(phone);

    expect(getEventsState(phone)).toMatchObject({ dataUpdatedAt: fetchedAtMs, status: 'error' });
  });

  it('alerts, unlike the events fetched over 30 min ago', async () => {
    const phone = await startTestRuntime({
      data: { events: [createEvent({ type: 'queue', startKm: 11 })] },
    });
    phone.server.setFault({ type: 'unreachable' });
    await phone.restart({ afterMs: 31 * MINUTE_MS });
    await enterRoad(phone);

    await pushEvent(phone);

    expect(getTones(phone)).toEqual(['hazard']);
    expect(phone.runtime.store.alerts.getState().hazardAlert?.event.type).toBe('accident');
  });

  it('alerts when the list has never been fetched', async () => {
    const phone = await startOnRoad({
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, '/events'),
    });

    await pushEvent(phone);

    expect(getTones(phone)).toEqual(['hazard']);
  });
});
