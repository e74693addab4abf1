import { createCheckpoint, createEvent, createTravelTime } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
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

function getHazardAlert({ runtime }: TestPhone) {
  return runtime.store.alerts.getState().hazardAlert;
}

function setSocketReachable(phone: TestPhone, isReachable: boolean): Promise<void> {
  return phone.runAction(() => phone.fakes.socket.setReachable(isReachable));
}

/** Emits on the socket only, as if the server's event list were still cached. */
function pushEvent(phone: TestPhone, event = createEvent()): Promise<void> {
  return phone.runAction(() => phone.fakes.socket.emit('road:alert', event));
}

function pollEvents(phone: TestPhone): Promise<void> {
  const { queryClient, queries } = phone.runtime.store;
  return phone.runAction(() => void refreshQuery(queryClient, queries.events));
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

describe('after a reconnection', () => {
  it.each([
    ['hazard', ({ server }: TestPhone) => server.publishEvent(createEvent())],
    [
      'checkpoint',
      ({ server }: TestPhone) => server.publishCheckpoint(createCheckpoint({ km: 10.9 })),
    ],
  ])('alerts for a %s that was published while the socket was down', async (tone, publish) => {
    const phone = await startOnRoad();
    await setSocketReachable(phone, false);
    publish(phone);

    await setSocketReachable(phone, true);

    expect(getTones(phone)).toEqual([tone]);
  });

  it('fetches again what the first reply, from an older cache, lacked', async () => {
    const phone = await startOnRoad({ data: { events: [createEvent({ startKm: 25 })] } });
    await setSocketReachable(phone, false);
    await setSocketReachable(phone, true);
    phone.server.data.events = [createEvent()];

    await phone.advanceTime(31 * SECOND_MS);

    expect(getTones(phone)).toEqual(['hazard']);
  });
});

it('warns of a pushed delay in the background', async () => {
  const phone = await startTestRuntime();
  await phone.setForeground(false);
  await phone.drive({ fromKm: 8.48, toKm: 8.5 });

  await phone.runAction(() =>
    phone.server.publishDelay(createTravelTime({ segmentId: 'w-charlie-delta', minutes: 15 })),
  );

  expect(phone.fakes.notifications.getVisible()).toMatchObject([
    { title: 'Slow traffic ahead', body: '12 minutes of delay. Last exit: Charlie in 1.5 km' },
  ]);
});

describe('a cleared event', () => {
  it('raises no alert', async () => {
    const event = createEvent({ startKm: 12.6 });
    const phone = await startOnRoad({ data: { events: [event] } });

    await phone.runAction(() => phone.server.clearEvent(event.id));
    await phone.drive({ fromKm: 10.52, toKm: 10.7 });

    expect(getTones(phone)).toEqual([]);
  });

  it('closes its card, also after a poll answered from an older cache', async () => {
    const event = createEvent();
    const phone = await startOnRoad({ data: { events: [event] } });

    await phone.runAction(() => phone.fakes.socket.emit('road:clear', { eventIds: [event.id] }));
    await pollEvents(phone);

    expect(getHazardAlert(phone)).toBeNull();
  });
});

describe('a pushed checkpoint', () => {
  it('alerts without a poll', async () => {
    const phone = await startOnRoad();

    await phone.runAction(() =>
      phone.server.publishCheckpoint(createCheckpoint({ km: 10.9, kind: 'mobile' })),
    );

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('is announced at its new limit', async () => {
    const checkpoint = createCheckpoint({ km: 11.1, limitKmh: 90 });
    const phone = await startOnRoad({
      data: { checkpoints: [checkpoint] },
      settings: { spokenAlerts: true },
    });

    await phone.runAction(() => phone.server.publishCheckpoint({ ...checkpoint, limitKmh: 60 }));
    await phone.drive({ fromKm: 10.52, toKm: 10.7 });

    expect(phone.fakes.speech.utterances[0]?.text).toContain('limit 60');
  });

  it('raises no alert after its removal', async () => {
    const checkpoint = createCheckpoint({ km: 11.1 });
    const phone = await startOnRoad({ data: { checkpoints: [checkpoint] } });

    await phone.runAction(() => phone.server.removeCheckpoint(checkpoint.id));
    await phone.drive({ fromKm: 10.52, toKm: 10.7 });

    expect(getTones(phone)).toEqual([]);
  });
});

describe('a pushed event', () => {
  it("alerts before a queue's new tail, which an older reply does not move back", async () => {
    const queue = createEvent({ type: 'queue', startKm: 14.5, endKm: 16 });
    const phone = await startOnRoad({ data: { events: [queue] } });

    await pushEvent(phone, { ...queue, startKm: 12 });
    await pollEvents(phone);

    expect(getHazardAlert(phone)?.subject?.event.startKm).toBe(12);
  });

  it('survives a poll answered from an older cache, without a second alert', async () => {
    const phone = await startOnRoad();
    await pushEvent(phone);
    await phone.advanceTime(30 * SECOND_MS);

    await pollEvents(phone);

    expect(getHazardAlert(phone)).not.toBeNull();
    expect(getTones(phone)).toEqual(['hazard']);
  });

  it('survives a poll that was in flight', async () => {
    const phone = await startOnRoad();
    phone.server.setFault({ type: 'delay', delayMs: SECOND_MS });
    await pollEvents(phone);

    await pushEvent(phone);
    await phone.advanceTime(SECOND_MS);

    expect(getHazardAlert(phone)).not.toBeNull();
  });

  it('is removed by a later poll that lacks it', async () => {
    const phone = await startOnRoad();
    await pushEvent(phone);
    await phone.advanceTime(31 * SECOND_MS);

    await pollEvents(phone);

    expect(getHazardAlert(phone)).toBeNull();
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
    expect(phone.runtime.store.alerts.getState().hazardAlert?.subject?.event.type).toBe('accident');
  });

  it('alerts when the list has never been fetched', async () => {
    const phone = await startOnRoad({
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, '/events'),
    });

    await pushEvent(phone);

    expect(getTones(phone)).toEqual(['hazard']);
  });
});
