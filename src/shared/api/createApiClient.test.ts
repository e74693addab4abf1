import { createEvent } from '../../../dev/testing/factories';
import { ApiError, getFailureKind } from './apiError';
import { createApiClient } from './createApiClient';

const DEVICE_ID = '33333333-3333-4333-8333-333333333333';

function createClientWithReplies(...replies: Response[]) {
  const requests: Request[] = [];
  const api = createApiClient({
    baseUrl: 'http://server.test',
    deviceId: DEVICE_ID,
    fetch: request => {
      requests.push(request);
      return Promise.resolve(replies[requests.length - 1] ?? Response.error());
    },
  });
  return { api, requests };
}

it('sends the device id as a header', async () => {
  const { api, requests } = createClientWithReplies(Response.json([]));

  await api.getEvents();

  expect(requests[0]?.headers.get('X-Device-Id')).toBe(DEVICE_ID);
});

it('revalidates with the previous ETag', async () => {
  const { api, requests } = createClientWithReplies(
    Response.json([], { headers: { ETag: '"a"' } }),
    Response.json([]),
  );
  await api.getEvents();

  await api.getEvents();

  expect(requests.map(request => request.headers.get('If-None-Match'))).toEqual([null, '"a"']);
});

it('returns the previous data for a 304', async () => {
  const events = [createEvent()];
  const { api } = createClientWithReplies(
    Response.json(events, { headers: { ETag: '"a"' } }),
    new Response(null, { status: 304 }),
  );
  await api.getEvents();

  expect(await api.getEvents()).toEqual(events);
});

it('does not revalidate a reply that was cut off', async () => {
  const { api, requests } = createClientWithReplies(
    new Response('[{"id', { headers: { ETag: '"a"' } }),
    Response.json([]),
  );
  await expect(api.getEvents()).rejects.toThrow();

  await api.getEvents();

  expect(requests[1]?.headers.get('If-None-Match')).toBeNull();
});

it.each(['getEvents', 'getStaticData'] as const)(
  "rejects a captive portal's JSON in %s",
  async method => {
    const { api } = createClientWithReplies(Response.json({ captive: true }));

    await expect(api[method]()).rejects.toThrow(ApiError);
  },
);

it.each([
  ['an error status', Response.json({}, { status: 503 }), true, 'server'],
  ["a captive portal's reply", Response.json({ captive: true }), true, 'unreachable'],
  ['no reply', Response.error(), true, 'unreachable'],
  ['no network', Response.error(), false, 'offline'],
])('classifies %s', async (_name, reply, isConnected, expectedKind) => {
  const { api } = createClientWithReplies(reply);

  const error: unknown = await api.getEvents().catch((cause: unknown) => cause);

  expect(getFailureKind(error, isConnected)).toBe(expectedKind);
});
