import { Hono } from 'hono';

import type {
  Checkpoint,
  ReportStatus,
  RescueStatus,
  TrafficEvent,
  TravelTime,
} from '../../src/shared/api/types';
import type { EmitServerEvent } from '../fakes/socket';
import { createErrorResponse } from './createErrorResponse';
import { type Fault, handleWithFault } from './faults';
import { createMockData, type MockData } from './mockData';
import { createRoadRoutes } from './roadRoutes';
import { createSubmissionRoutes } from './submissionRoutes';
import { changeStatus, getStatusUpdate } from './submissions';

interface LoggedRequest {
  method: string;
  path: string;
  headers: Headers;
  /** Becomes aborted when the client cancels the request. */
  signal: AbortSignal;
  receivedAtMs: number;
  /** Null while the request has no reply. */
  status: number | null;
}

export interface MockServer {
  data: MockData;
  fetch: (request: Request) => Promise<Response>;
  requests: LoggedRequest[];
  getRequests: (path: string) => LoggedRequest[];
  /** Applies to the paths that start with `pathPrefix`. The latest matching fault wins. */
  setFault: (fault: Fault, pathPrefix?: string) => void;
  clearFaults: () => void;
  changeVersion: () => void;
  /** Each of these changes `data`, and emits the socket event that the real server would. */
  setReportStatus: (reportId: string, status: ReportStatus) => void;
  setRescueStatus: (rescueId: string, status: RescueStatus) => void;
  publishEvent: (event: TrafficEvent) => void;
  clearEvent: (eventId: string) => void;
  publishCheckpoint: (checkpoint: Checkpoint) => void;
  removeCheckpoint: (checkpointId: string) => void;
  publishDelay: (travelTime: TravelTime) => void;
  /** True while a handler runs. A request that a fault holds back does not count. */
  isBusy: () => boolean;
}

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new RangeError(`The mock server has no record with id "${id}"`);
  }
  return item;
}

/** `emitEvent` receives the events that the real server sends over Socket.IO. */
export function createMockServer(
  overrides: Partial<MockData>,
  emitEvent: EmitServerEvent,
): MockServer {
  const data = createMockData(overrides);
  const app = new Hono()
    .route('/', createRoadRoutes(data))
    .route('/', createSubmissionRoutes(data))
    .notFound(() => createErrorResponse(404, 'Not found.'));
  const requests: LoggedRequest[] = [];
  let faults: { fault: Fault; pathPrefix: string }[] = [];
  let runningHandlerCount = 0;

  async function handleRequest(request: Request): Promise<Response> {
    runningHandlerCount += 1;
    try {
      return await app.fetch(request);
    } finally {
      runningHandlerCount -= 1;
    }
  }

  async function fetch(request: Request): Promise<Response> {
    const { method, headers, signal } = request;
    signal.throwIfAborted();
    const path = new URL(request.url).pathname;
    const receivedAtMs = Date.now();
    const entry: LoggedRequest = { method, path, headers, signal, receivedAtMs, status: null };
    requests.push(entry);

    const fault = faults.findLast(({ pathPrefix }) => path.startsWith(pathPrefix))?.fault;
    const response = fault
      ? await handleWithFault(fault, request, handleRequest)
      : await handleRequest(request);
    signal.throwIfAborted();
    entry.status = response.status;
    return response;
  }

  return {
    data,
    fetch,
    requests,
    getRequests: path => requests.filter(request => request.path === path),
    setFault: (fault, pathPrefix = '/') => {
      faults.push({ fault, pathPrefix });
    },
    clearFaults: () => {
      faults = [];
    },
    changeVersion: () => {
      data.revision += 1;
    },
    setReportStatus: (reportId, status) => {
      const report = getById(data.reports, reportId);
      changeStatus(report, status);
      emitEvent('report:status', getStatusUpdate(report));
    },
    setRescueStatus: (rescueId, status) => {
      const rescue = getById(data.rescues, rescueId);
      changeStatus(rescue, status);
      emitEvent('rescue:status', getStatusUpdate(rescue));
    },
    publishEvent: event => {
      data.events = [...data.events.filter(({ id }) => id !== event.id), event];
      emitEvent('road:alert', event);
    },
    clearEvent: eventId => {
      data.events = data.events.filter(({ id }) => id !== eventId);
      emitEvent('road:clear', { eventIds: [eventId] });
    },
    publishCheckpoint: checkpoint => {
      data.checkpoints = [...data.checkpoints.filter(({ id }) => id !== checkpoint.id), checkpoint];
      emitEvent('road:checkpoints', { checkpoints: [checkpoint], removedIds: [] });
    },
    removeCheckpoint: checkpointId => {
      data.checkpoints = data.checkpoints.filter(({ id }) => id !== checkpointId);
      emitEvent('road:checkpoints', { checkpoints: [], removedIds: [checkpointId] });
    },
    publishDelay: travelTime => {
      const otherTimes = data.travelTimes.filter(time => time.segmentId !== travelTime.segmentId);
      data.travelTimes = [...otherTimes, travelTime];
      emitEvent('road:delay', travelTime);
    },
    isBusy: () => runningHandlerCount > 0,
  };
}
