import { createEvent } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS } from '../../shared/constants/units';

async function approachQueue(): Promise<TestPhone> {
  const events = [createEvent({ id: 'event', type: 'queue', startKm: 12 })];
  const phone = await startTestRuntime({ data: { events } });
  await phone.drive({ fromKm: 10.48, toKm: 10.5 });
  return phone;
}

it('does not warn again after a restart, and shows the card', async () => {
  const phone = await approachQueue();

  await phone.restart();
  await phone.drive({ fromKm: 10.58, toKm: 10.6 });

  expect(getTones(phone)).toEqual(['hazard']);
  expect(phone.runtime.store.alerts.getState().hazardAlert).not.toBeNull();
});

it('warns again on the next trip', async () => {
  const phone = await approachQueue();

  await phone.restart({ afterMs: 11 * MINUTE_MS });
  await phone.drive({ fromKm: 10.58, toKm: 10.6 });

  expect(getTones(phone)).toEqual(['hazard', 'hazard']);
});

it('warns when a dismissed queue becomes an accident', async () => {
  const phone = await approachQueue();
  await phone.runAction(phone.runtime.driving.dismissHazardAlert);

  await phone.runAction(() => phone.server.publishEvent(createEvent({ id: 'event', startKm: 12 })));

  expect(getTones(phone)).toEqual(['hazard', 'hazard']);
  expect(phone.runtime.store.alerts.getState().hazardAlert?.subject?.event.type).toBe('accident');
});

it('warns when the tail of a dismissed queue moves to 400 m ahead', async () => {
  const phone = await approachQueue();
  await phone.runAction(phone.runtime.driving.dismissHazardAlert);
  const queue = createEvent({ id: 'event', type: 'queue', startKm: 10.9, endKm: 12 });

  await phone.runAction(() => phone.server.publishEvent(queue));

  expect(getTones(phone)).toEqual(['hazard', 'hazard']);
  expect(phone.runtime.store.alerts.getState().hazardAlert?.distanceM).toBeCloseTo(400, -1);
});
