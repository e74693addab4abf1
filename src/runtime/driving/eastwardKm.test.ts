import { getTones } from '../../../dev/testing/phoneQueries';
import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { createTestRoadSegments } from '../../../dev/testing/testRoad';
import type { RoadSegment } from '../../shared/api/types';

/** The test road with its directions exchanged, so that km increases in direction E. */
function startOnEastwardRoad(data: TestPhoneOptions['data']): Promise<TestPhone> {
  const segments = createTestRoadSegments().map((segment): RoadSegment => ({
    ...segment,
    direction: segment.direction === 'W' ? 'E' : 'W',
  }));
  return startTestRuntime({ data: { segments, ...data } });
}

describe('on a road whose km increases eastwards', () => {
  it.each([
    { direction: 'E', fromKm: 9.58, toKm: 9.6 },
    { direction: 'W', fromKm: 10.42, toKm: 10.4 },
  ] as const)(
    'alerts for the checkpoint of direction $direction',
    async ({ direction, ...kms }) => {
      const phone = await startOnEastwardRoad({
        checkpoints: [createCheckpoint({ direction: 'E' }), createCheckpoint({ direction: 'W' })],
      });

      await phone.drive(kms);

      expect(phone.runtime.store.alerts.getState().checkpointAlert).toMatchObject({
        checkpoint: { direction },
      });
    },
  );

  it('does not alert for an accident behind the driver', async () => {
    const phone = await startOnEastwardRoad({
      events: [createEvent({ direction: 'E', startKm: 8 })],
    });

    await phone.drive({ fromKm: 8.98, toKm: 9 });

    expect(getTones(phone)).toEqual([]);
  });

  it('names the last exit before a closure', async () => {
    const phone = await startOnEastwardRoad({
      events: [createEvent({ type: 'closure', direction: 'E', startKm: 11, endKm: 15 })],
    });

    await phone.drive({ fromKm: 8.98, toKm: 9 });

    expect(phone.runtime.store.alerts.getState().hazardAlert?.lastExitName).toBe('Charlie');
  });

  it('measures the average speed in a zone', async () => {
    const phone = await startOnEastwardRoad({
      checkpoints: [
        createCheckpoint({ kind: 'average_start', direction: 'E', km: 10 }),
        createCheckpoint({ kind: 'average_end', direction: 'E', km: 12 }),
      ],
    });

    await phone.drive({ fromKm: 9.96, toKm: 10.11, speedKmh: 90 });

    const zone = phone.runtime.store.tracking.getState().averageSpeedZone;
    expect(zone?.averageKmh).toBeCloseTo(90, 0);
  });
});
