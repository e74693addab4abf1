import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server, type Socket } from 'socket.io';

import { createCheckpoint, createEvent, createTravelTime } from '../../../dev/testing/factories';
import type { Unsubscribe } from '../services';
import { createSocketServices, type ServerEvents } from './socketServices';

const DEVICE_ID = '00000000-0000-4000-8000-000000000001';
const STATUS_FIELDS = { id: 'record-1', statusUpdatedAt: '2026-05-12T08:00:00Z' };

let server: Server<object, ServerEvents>;
let services: ReturnType<typeof createSocketServices>;
/** Emits what the app's listeners receive. */
let received: EventEmitter;
let releases: Set<Unsubscribe>;

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  server = new Server(httpServer, { transports: ['websocket'] });
  await once(httpServer, 'listening');

  services = createSocketServices(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);
  received = new EventEmitter();
  releases = new Set();
  services.pushGateway.subscribe({
    onEvent: event => received.emit('alert', event),
    onEventsCleared: change => received.emit('clear', change),
    onCheckpointsChanged: change => received.emit('checkpoints', change),
    onDelayChanged: travelTime => received.emit('delay', travelTime),
    onCameraHidden: camera => received.emit('camera', camera),
    onConnectionChange: () => undefined,
  });
  services.statusChannel.subscribe({
    onReportStatus: update => received.emit('report', update),
    onRescueStatus: update => received.emit('rescue', update),
    onConnectionChange: isConnected => received.emit(isConnected ? 'connect' : 'disconnect'),
  });
});

afterEach(async () => {
  releases.forEach(release => release());
  jest.useRealTimers();
  await server.close();
});

/** Resolves to the server's end of the connection, once the app has been told of it. */
async function waitForConnection(): Promise<Socket> {
  await once(received, 'connect');
  return [...server.sockets.sockets.values()].at(-1)!;
}

function connectStatusChannel(): Promise<Socket> {
  releases.add(services.statusChannel.connect(DEVICE_ID));
  return waitForConnection();
}

it('sends the device id in the handshake and not in the URL', async () => {
  const { handshake } = await connectStatusChannel();

  expect(handshake.auth).toEqual({ deviceId: DEVICE_ID });
  expect(handshake.url).not.toContain(DEVICE_ID);
});

it.each([
  ['report:status', 'report', { ...STATUS_FIELDS, status: 'received' }],
  ['rescue:status', 'rescue', { ...STATUS_FIELDS, status: 'dispatched' }],
  ['road:alert', 'alert', createEvent()],
  ['road:clear', 'clear', { eventIds: ['accident-1'] }],
  ['road:checkpoints', 'checkpoints', { checkpoints: [createCheckpoint()], removedIds: ['old'] }],
  ['road:delay', 'delay', createTravelTime()],
  ['camera:hidden', 'camera', { cameraId: 'camera-1' }],
])('delivers %s', async (serverEvent, listenerEvent, payload) => {
  const socket = await connectStatusChannel();

  socket.emit(serverEvent, payload);

  expect(await once(received, listenerEvent)).toEqual([payload]);
});

it('keeps the shared connection while one service still needs it', async () => {
  const unregisterDevice = services.pushGateway.registerDevice(DEVICE_ID);
  const socket = await connectStatusChannel();

  unregisterDevice();
  socket.emit('road:alert', createEvent());
  await once(received, 'alert');

  expect([...server.sockets.sockets.keys()]).toEqual([socket.id]);
});

it('disconnects when no service needs the connection', async () => {
  const disconnect = services.statusChannel.connect(DEVICE_ID);
  const socket = await waitForConnection();

  disconnect();
  const reason = await new Promise(resolve => socket.on('disconnect', resolve));

  expect(reason).toBe('client namespace disconnect');
});

it('reconnects after the transport drops', async () => {
  const socket = await connectStatusChannel();

  socket.conn.close();

  expect((await waitForConnection()).id).not.toBe(socket.id);
});

it('reconnects after a server-side disconnect', async () => {
  const socket = await connectStatusChannel();

  socket.disconnect(true);

  expect((await waitForConnection()).id).not.toBe(socket.id);
});

it('connects after a refused handshake', async () => {
  let handshakeCount = 0;
  server.use((_socket, next) => {
    handshakeCount += 1;
    next(handshakeCount === 1 ? new Error('Refused by the test') : undefined);
  });

  await connectStatusChannel();

  expect(handshakeCount).toBe(2);
});

it('cancels a pending reconnection when no service needs the connection', async () => {
  const disconnect = services.statusChannel.connect(DEVICE_ID);
  const socket = await waitForConnection();
  jest.useFakeTimers();
  socket.disconnect(true);
  await once(received, 'disconnect');
  const timerCount = jest.getTimerCount();

  disconnect();

  expect(jest.getTimerCount()).toBe(timerCount - 1);
});

it('normalises a pushed event', async () => {
  const socket = await connectStatusChannel();

  socket.emit('road:alert', { ...createEvent(), type: 'future' });

  expect(await once(received, 'alert')).toMatchObject([{ type: 'other', isHazard: true }]);
});
