import type { DeviceStatus, StaticData } from '../../src/shared/api/types';
import {
  createCamera,
  createCheckpoint,
  createReport,
  createRescue,
  createRescueRequest,
  createTravelTime,
  getIsoTime,
} from '../testing/factories';
import { createMockServer, type MockServer } from './createMockServer';
import type { MockData } from './mockData';

const DEVICE_ID = '33333333-3333-4333-8333-333333333333';
const REPORT_ID = '11111111-1111-4111-8111-111111111111';

const emitEvent = jest.fn();

function startServer(data: Partial<MockData> = {}): MockServer {
  return createMockServer(data, emitEvent);
}

function sendRequest(server: MockServer, path: string, init: RequestInit = {}): Promise<Response> {
  const headers = { 'X-Device-Id': DEVICE_ID, ...init.headers };
  return server.fetch(new Request(`http://server.test${path}`, { ...init, headers }));
}

async function getVersion(server: MockServer): Promise<string> {
  const response = await sendRequest(server, '/static');
  return ((await response.json()) as StaticData).version;
}

function sendReport(server: MockServer, fields: Record<string, string> = {}): Promise<Response> {
  const body = new FormData();
  body.append('id', REPORT_ID);
  body.append('category', 'debris');
  body.append('text', 'A tyre is lying in the right lane.');
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('photos', new Blob(['photo']));
  return sendRequest(server, '/reports', { method: 'POST', body });
}

describe('reads', () => {
  it('answers 304 to the ETag of an unchanged resource', async () => {
    const server = startServer();
    const etag = (await sendRequest(server, '/events')).headers.get('ETag') ?? '';

    const response = await sendRequest(server, '/events', { headers: { 'If-None-Match': etag } });

    expect(response.status).toBe(304);
  });

  it('changes the feed version when a checkpoint is added', async () => {
    const server = startServer();
    const previousVersion = await getVersion(server);

    server.data.checkpoints.push(createCheckpoint());

    expect(await getVersion(server)).not.toBe(previousVersion);
  });

  it('keeps the feed version when a camera has a new frame', async () => {
    const server = startServer({ cameras: [createCamera({ capturedAt: getIsoTime(-60_000) })] });
    const previousVersion = await getVersion(server);

    server.data.cameras = [createCamera()];

    expect(await getVersion(server)).toBe(previousVersion);
  });

  it.each(['/cameras/unknown/frames', '/traveltimes/usual/0', '/traveltimes/usual/12'])(
    "answers %s with 404 and the API's error body",
    async path => {
      const response = await sendRequest(startServer(), path);

      expect(response.status).toBe(404);
      expect(await response.json()).toEqual({ detail: 'Not found.', fields: {} });
    },
  );

  it('lists a pushed delay of a section that had no travel time', async () => {
    const server = startServer({ travelTimes: [] });
    const travelTime = createTravelTime({ minutes: 20 });

    server.publishDelay(travelTime);

    expect(await (await sendRequest(server, '/traveltimes')).json()).toEqual([travelTime]);
  });
});

describe('writes', () => {
  it('refuses a rescue request that is not JSON', async () => {
    const response = await sendRequest(startServer(), '/rescue', { method: 'POST', body: '{' });

    expect(response.status).toBe(400);
  });

  it('stores a repeated report once', async () => {
    const server = startServer();

    const responses = [await sendReport(server), await sendReport(server)];

    expect(responses.map(response => response.status)).toEqual([201, 200]);
    expect(server.data.reports).toMatchObject([{ photoUrls: [`/reports/${REPORT_ID}/photos/0`] }]);
  });

  it("reads a report's empty fields as absent", async () => {
    const server = startServer();

    await sendReport(server, { km: '', contactPhone: '' });

    expect(server.data.reports).toMatchObject([{ km: null, contactPhone: null }]);
  });

  it('refuses to withdraw a report that the desk has received', async () => {
    const server = startServer({ reports: [createReport({ id: 'report-1', status: 'received' })] });

    const response = await sendRequest(server, '/reports/report-1/withdraw', { method: 'POST' });

    expect(response.status).toBe(409);
  });

  it('refuses a rescue request with an invalid phone number', async () => {
    const body = JSON.stringify(createRescueRequest({ phone: '123' }));

    const response = await sendRequest(startServer(), '/rescue', { method: 'POST', body });

    expect(response.status).toBe(400);
  });

  it('continues the current rescue request under a new id', async () => {
    const server = startServer({ rescues: [createRescue({ status: 'dispatched' })] });
    const id = '44444444-4444-4444-8444-444444444444';
    const body = JSON.stringify(createRescueRequest({ id }));

    await sendRequest(server, '/rescue', { method: 'POST', body });

    expect(server.data.rescues).toMatchObject([{ id, status: 'dispatched' }]);
  });

  it('keeps a rescue request cancelled after a late retry', async () => {
    const server = startServer({ rescues: [createRescue()] });
    const request = createRescueRequest();
    await sendRequest(server, `/rescue/${request.id}/cancel`, { method: 'POST' });

    await sendRequest(server, '/rescue', { method: 'POST', body: JSON.stringify(request) });

    expect(server.data.rescues).toMatchObject([{ status: 'cancelled' }]);
  });

  it('applies a repeated rescue request to the open one', async () => {
    const server = startServer({ rescues: [createRescue({ km: 10, status: 'acknowledged' })] });
    const body = JSON.stringify(createRescueRequest({ km: 12 }));

    await sendRequest(server, '/rescue', { method: 'POST', body });

    expect(server.data.rescues).toMatchObject([{ km: 12, status: 'acknowledged' }]);
  });

  it('emits the same status update that /status then returns', async () => {
    const server = startServer();
    const rescue = createRescueRequest();
    await sendRequest(server, '/rescue', { method: 'POST', body: JSON.stringify(rescue) });

    server.setRescueStatus(rescue.id, 'dispatched');

    const { rescues } = (await (await sendRequest(server, '/status')).json()) as DeviceStatus;
    expect(rescues).toMatchObject([{ status: 'dispatched' }]);
    expect(emitEvent).toHaveBeenLastCalledWith('rescue:status', rescues[0]);
  });
});

describe('faults', () => {
  it('applies a fault only to its path', async () => {
    const server = startServer();

    server.setFault({ type: 'refuse', status: 503 }, '/events');

    expect((await sendRequest(server, '/events')).status).toBe(503);
    expect((await sendRequest(server, '/forecasts')).status).toBe(200);
  });

  it('stores the report whose reply is lost', async () => {
    const server = startServer();
    server.setFault({ type: 'lost_reply' });

    await expect(sendReport(server)).rejects.toThrow('Network request failed');

    expect(server.data.reports).toHaveLength(1);
  });

  it('rejects an unanswered request when it is aborted', async () => {
    const server = startServer();
    server.setFault({ type: 'no_answer' });
    const controller = new AbortController();
    const response = sendRequest(server, '/events', { signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('sends a body that is not valid JSON', async () => {
    const server = startServer();
    server.setFault({ type: 'malformed', body: 'truncated_json' });

    const response = await sendRequest(server, '/static');

    await expect(response.json()).rejects.toMatchObject({ name: 'SyntaxError' });
  });
});
