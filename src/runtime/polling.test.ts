import { createEvent } from '../../dev/testing/factories';
import { getRequestTimesS } from '../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../shared/constants/units';

async function getRequestedPaths(phone: TestPhone, action: () => Promise<void>): Promise<string[]> {
  const previousCount = phone.server.requests.length;
  await action();
  return phone.server.requests.slice(previousCount).map(request => request.path);
}

describe('in the foreground', () => {
  it('does not poll before 60 s', async () => {
    const phone = await startTestRuntime();

    expect(await getRequestedPaths(phone, () => phone.advanceTime(59 * SECOND_MS))).toEqual([]);
  });

  it('polls the feed version, events and travel times at 60 s', async () => {
    const phone = await startTestRuntime();

    const paths = await getRequestedPaths(phone, () => phone.advanceTime(60 * SECOND_MS));

    expect(paths.sort()).toEqual(['/events', '/feed/version', '/traveltimes']);
  });

  it('polls every 180 s on the driving display', async () => {
    const phone = await startTestRuntime();
    phone.runtime.store.session.setState({ isDrivingDisplayOpen: true });

    await phone.advanceTime(6 * MINUTE_MS);

    expect(getRequestTimesS(phone, '/events')).toEqual([0, 180, 360]);
  });

  it('refreshes at once on returning from the background', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);

    expect(await getRequestedPaths(phone, () => phone.setForeground(true))).toContain('/events');
  });

  it('refreshes at once on reconnection', async () => {
    const phone = await startTestRuntime();
    await phone.setOnline(false);

    expect(await getRequestedPaths(phone, () => phone.setOnline(true))).toContain('/events');
  });

  it('keeps polling after a request times out', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ server }) => server.setFault({ type: 'no_answer' }),
    });
    phone.server.clearFaults();

    await phone.advanceTime(MINUTE_MS);

    const { queryClient, queries } = phone.runtime.store;
    expect(queryClient.getQueryData(queries.events.queryKey)).toEqual([]);
  });
});

describe("after the phone's clock is set back", () => {
  it('keeps polling', async () => {
    const phone = await startTestRuntime();
    jest.setSystemTime(Date.now() - HOUR_MS);

    expect(await getRequestedPaths(phone, () => phone.advanceTime(MINUTE_MS))).toContain('/events');
  });
});

describe('after a failed poll', () => {
  function startWithFailingPath(path: string): Promise<TestPhone> {
    return startTestRuntime({
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, path),
    });
  }

  it.each(['/static', '/events'])('retries %s after 10, 20, 40 and then 60 s', async path => {
    const phone = await startWithFailingPath(path);

    await phone.advanceTime(190 * SECOND_MS);

    expect(getRequestTimesS(phone, path)).toEqual([0, 10, 30, 70, 130, 190]);
  });

  it('returns to the normal interval after a success', async () => {
    const phone = await startWithFailingPath('/events');
    phone.server.clearFaults();

    await phone.advanceTime(70 * SECOND_MS);

    expect(getRequestTimesS(phone, '/events')).toEqual([0, 10, 70]);
  });
});

describe('in the background', () => {
  it('polls nothing off the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);

    expect(await getRequestedPaths(phone, () => phone.advanceTime(30 * MINUTE_MS))).toEqual([]);
  });

  it('requests nothing on reconnection off the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);
    await phone.setOnline(false);

    expect(await getRequestedPaths(phone, () => phone.setOnline(true))).toEqual([]);
  });

  it('fetches missing road data on reconnection', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => fakes.network.setConnected(false),
    });
    await phone.setForeground(false);

    expect(await getRequestedPaths(phone, () => phone.setOnline(true))).toEqual(['/static']);
  });

  it('polls the feed version on entering the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);

    const paths = await getRequestedPaths(phone, () => phone.drive({ fromKm: 1, toKm: 1.1 }));

    expect(paths).toContain('/feed/version');
  });

  it('polls the events every 180 s, and the travel times every 9 min', async () => {
    const phone = await startTestRuntime();
    phone.fakes.socket.setReachable(false);
    await phone.setForeground(false);

    await phone.drive({ fromKm: 1, toKm: 14 });

    expect(getRequestTimesS(phone, '/events')).toEqual([0, 2, 182, 362, 542]);
    expect(getRequestTimesS(phone, '/traveltimes')).toEqual([0, 542]);
  });

  it('skips a poll only while pushes arrive', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);
    await phone.drive({ fromKm: 1, toKm: 3 });

    phone.server.publishEvent(createEvent({ startKm: 25 }));
    await phone.drive({ fromKm: 3.02, toKm: 10 });

    expect(getRequestTimesS(phone, '/events')).toEqual([0, 2, 33, 362]);
  });
});

describe('static data', () => {
  it('is not fetched again while the feed version is the same, also after a restart', async () => {
    const phone = await startTestRuntime();

    await phone.restart();
    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.server.getRequests('/static')).toHaveLength(1);
  });

  it('is fetched again when the feed version changes', async () => {
    const phone = await startTestRuntime();
    phone.server.changeVersion();

    await phone.advanceTime(MINUTE_MS);

    expect(phone.server.getRequests('/static')).toHaveLength(2);
  });
});
