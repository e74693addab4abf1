import { type Context, Hono } from 'hono';
import { createHash } from 'node:crypto';

import { hasEnded } from '../../src/domain/events';
import type { Camera, CameraFrame, StaticData } from '../../src/shared/api/types';
import { MINUTE_MS } from '../../src/shared/constants/units';
import { readDemoFrame } from '../demo-data/cameraFrames';
import { createCameraFrame } from '../testing/factories';
import type { MockData } from './mockData';

const MINUTES_BEFORE_LATEST_FRAME = [4, 3, 2, 1, 0];

function getHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

/** As on the real server, the version covers the static content but not the cameras' frames. */
function getStaticData(data: MockData): StaticData {
  const { road, segments, checkpoints, cameras, serviceAreas, revision } = data;
  const cameraLocations = cameras.map(({ id, name, direction, km }) => [id, name, direction, km]);
  const version = getHash([road, segments, checkpoints, cameraLocations, serviceAreas, revision]);
  return { version, road, segments, checkpoints, cameras, serviceAreas };
}

function getFrames({ id, capturedAt }: Camera): CameraFrame[] {
  if (capturedAt === null) {
    return [];
  }
  return MINUTES_BEFORE_LATEST_FRAME.map(minutes =>
    createCameraFrame(id, new Date(Date.parse(capturedAt) - minutes * MINUTE_MS).toISOString()),
  );
}

function sendWithEtag(context: Context, body: object): Response {
  const etag = `"${getHash(body)}"`;
  context.header('ETag', etag);
  return context.req.header('If-None-Match') === etag
    ? context.body(null, 304)
    : context.json(body);
}

export function createRoadRoutes(data: MockData): Hono {
  const routes = new Hono();

  function findCamera(cameraId: string): Camera | undefined {
    return data.cameras.find(camera => camera.id === cameraId);
  }

  routes.get('/feed/version', context =>
    sendWithEtag(context, {
      version: getStaticData(data).version,
      plannedVersion: getHash(data.plannedEvents),
      staleSections: data.staleSections,
    }),
  );
  routes.get('/static', context => sendWithEtag(context, getStaticData(data)));
  routes.get('/traveltimes', context => sendWithEtag(context, data.travelTimes));
  routes.get('/traveltimes/usual/:weekday{[1-7]}', context => {
    const weekday = Number(context.req.param('weekday'));
    const usualTimes = data.usualTravelTimes.find(day => day.weekday === weekday);
    return sendWithEtag(context, usualTimes ?? { weekday, sections: [] });
  });
  routes.get('/forecasts', context => sendWithEtag(context, data.forecasts));
  routes.get('/cameras', context => sendWithEtag(context, data.cameras));

  routes.get('/events', context => {
    const activeEvents = data.events.filter(
      event => event.status === 'active' && !hasEnded(event, Date.now()),
    );
    return sendWithEtag(context, activeEvents);
  });
  routes.get('/events/planned', context => sendWithEtag(context, data.plannedEvents));

  routes.get('/cameras/:id/frames', context => {
    const camera = findCamera(context.req.param('id'));
    return camera ? sendWithEtag(context, getFrames(camera)) : context.notFound();
  });

  routes.get('/cameras/:id/image', context => {
    const camera = findCamera(context.req.param('id'));
    if (!camera?.capturedAt) {
      return context.notFound();
    }
    const image = readDemoFrame(camera, data.events, Number(context.req.query('frame') ?? 0));
    return context.body(image, 200, { 'Content-Type': 'image/jpeg' });
  });

  return routes;
}
