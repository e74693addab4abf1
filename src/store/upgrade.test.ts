import { getTones } from '../../dev/testing/phoneQueries';
import { loadReleasedStorage, RELEASED_DEVICE_ID } from '../../dev/testing/releasedStorage';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import { getReports, getRescue } from '../../dev/testing/submissionActions';
import type { TestPhone } from '../../dev/testing/testPhone';
import { createTestRoadSegments } from '../../dev/testing/testRoad';
import { NEW_DRAFT_KEY } from './reportsStore';

describe.each([1, 2])('the storage of release 1.0.0, offline, on launch %i', launchCount => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        loadReleasedStorage(fakes);
        fakes.network.setConnected(false);
      },
    });
    if (launchCount === 2) {
      await phone.restart();
    }
  });

  it('loads every entry without a warning', () => {
    const messages = phone.fakes.logger.warnings.map(warning => warning.message);

    expect(messages.filter(message => /storage|cache/.test(message))).toEqual([]);
  });

  it('keeps the device id', () => {
    expect(phone.runtime.store.deviceId).toBe(RELEASED_DEVICE_ID);
  });

  it('keeps the settings', () => {
    expect(phone.runtime.store.settings.getState()).toMatchObject({
      volume: 0.55,
      alertDistanceM: 800,
      dataSaver: true,
      language: 'en',
      hasCompletedOnboarding: true,
    });
  });

  it('keeps the commute', () => {
    const { junctions } = phone.runtime.store.commute.getState();

    expect(junctions).toEqual({ entry: 'Bravo', exit: 'Echo' });
  });

  it('keeps the reports', () => {
    expect(getReports(phone)).toMatchObject([
      {
        status: 'sending',
        category: 'debris',
        branch: null,
        km: 16.9,
        photoIds: ['photo-1', 'photo-2'],
      },
      { status: 'received', text: 'The exit sign at Bravo is bent.' },
    ]);
  });

  it('keeps the draft', () => {
    expect(phone.runtime.store.reports.getState().drafts[NEW_DRAFT_KEY]).toMatchObject({
      category: 'damage',
      direction: 'E',
      km: '12,5',
      text: 'The guard rail is',
      photoIds: ['photo-3'],
    });
  });

  it('keeps the photo files', () => {
    expect([...phone.fakes.photos.storedIds]).toEqual(['photo-1', 'photo-2', 'photo-3']);
  });

  it('keeps the open rescue request', () => {
    expect(getRescue(phone)).toMatchObject({
      status: 'dispatched',
      isDismissed: false,
      details: { kind: 'breakdown', phone: '+390000000000', position: { branch: null, km: 16.9 } },
    });
  });

  it('keeps the road, as a main line without branches', () => {
    const { queryClient, queries } = phone.runtime.store;

    expect(queryClient.getQueryData(queries.staticData.queryKey)).toMatchObject({
      road: { name: 'Test Expressway', branches: [] },
      segments: createTestRoadSegments(),
      cameras: [{ branch: null, km: 8 }],
      serviceAreas: [{ branch: null, km: 14, prices: [{ fuel: 'petrol' }, { fuel: 'diesel' }] }],
    });
  });

  it('keeps the events, and which of them are hazards', () => {
    const { queryClient, queries } = phone.runtime.store;

    expect(queryClient.getQueryData(queries.events.queryKey)).toMatchObject([
      { type: 'accident', isHazard: true, branch: null, subtype: null },
      { type: 'roadwork', isHazard: false },
      { type: 'closure', isHazard: true, scope: 'carriageway' },
    ]);
  });

  it.each([
    ['travelTimes', 12],
    ['forecasts', 9],
    ['cameras', 1],
  ] as const)('keeps the cached %s', (name, expectedLength) => {
    const { queryClient, queries } = phone.runtime.store;

    expect(queryClient.getQueryState(queries[name].queryKey)?.data).toHaveLength(expectedLength);
  });

  it('alerts for a checkpoint', async () => {
    await phone.drive({ fromKm: 19.2, toKm: 19.3, speedKmh: 60 });

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('warns of a cached accident', async () => {
    await phone.drive({ fromKm: 24.5, toKm: 24.6 });

    expect(getTones(phone)).toEqual(['hazard']);
  });

  it('does not repeat the alert that the release had just given', async () => {
    await phone.drive({ fromKm: 2.6, toKm: 2.7 });

    expect(getTones(phone)).toEqual([]);
  });

  it('sends the queued report with its photos on reconnection', async () => {
    await phone.setOnline(true);

    expect(phone.server.data.reports.map(report => report.photoUrls.length)).toEqual([2]);
  });
});
