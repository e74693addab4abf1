import { once } from 'node:events';
import WebSocket from 'ws';

import { EVENT_EMITTER_METHODS, type Host } from './system';

/** The module behind React Native's `WebSocket`. It opens real connections. */
export function createWebSocketModules({ emitDeviceEvent, trackOperation }: Host) {
  const sockets = new Map<number, WebSocket>();

  function connect(url: string, _protocols: unknown, _options: unknown, id: number): void {
    const socket = new WebSocket(url);
    sockets.set(id, socket);
    socket.onopen = () => emitDeviceEvent('websocketOpen', { id, protocol: '' });
    socket.onmessage = ({ data }) =>
      emitDeviceEvent('websocketMessage', { id, type: 'text', data });
    socket.onclose = ({ code, reason }) => emitDeviceEvent('websocketClosed', { id, code, reason });
    socket.onerror = ({ message }) => emitDeviceEvent('websocketFailed', { id, message });
    trackOperation(once(socket, 'open'));
  }

  const WebSocketModule = {
    ...EVENT_EMITTER_METHODS,
    connect,
    send: (message: string, id: number) => sockets.get(id)?.send(message),
    close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
  };
  return { WebSocketModule };
}
