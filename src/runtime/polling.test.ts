import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';

async function getRequestedPaths(phone: TestPhone, action: () => Promise<void>) {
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

    const timesMs = phone.server
      .getRequests('/events')
      .map(request => Date.now() - request.receivedAtMs);
    expect(timesMs).toEqual([6 * MINUTE_MS, 3 * MINUTE_MS, 0]);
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

  it('polls the feed version on entering the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);

    const paths = await getRequestedPaths(phone, () => phone.drive({ fromKm: 1, toKm: 1.1 }));

    expect(paths).toContain('/feed/version');
  });

  it('polls only the feed version and events, every 180 s, on the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);
    await phone.drive({ fromKm: 1, toKm: 1.1 });

    const paths = await getRequestedPaths(phone, () => phone.drive({ fromKm: 1.12, toKm: 9.2 }));

    expect(paths.sort()).toEqual(['/events', '/events', '/feed/version', '/feed/version']);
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
