import { Hono } from 'hono';
import { z } from 'zod';

import { rescueKindValues } from '../../src/shared/api/schema';
import type { Rescue } from '../../src/shared/api/types';
import { HOUR_MS } from '../../src/shared/constants/units';
import { hasRescueEnded } from '../../src/store/rescueStore';
import type { MockData } from './mockData';
import {
  changeStatus,
  createValidationResponse,
  phoneSchema,
  requireDeviceId,
  submissionShape,
} from './submissions';

const MAX_CURRENT_AGE_MS = 5 * HOUR_MS;

const rescueRequestSchema = z.object({
  ...submissionShape,
  detailsVersion: z.int().nonnegative().default(0),
  kind: z.enum(rescueKindValues),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative().nullable().default(null),
  phone: phoneSchema,
});

function isCurrent(rescue: Rescue): boolean {
  return !hasRescueEnded(rescue) && Date.now() - Date.parse(rescue.createdAt) < MAX_CURRENT_AGE_MS;
}

/** Unlike the real server, it does not check the km against the coordinates. */
export function createRescueRoutes(data: MockData): Hono {
  const routes = new Hono();
  const rescuesByFormerId = new Map<string, Rescue>();
  const detailsVersionsById = new Map<string, number>();

  function findRescue(id: string): Rescue | undefined {
    return data.rescues.find(rescue => rescue.id === id) ?? rescuesByFormerId.get(id);
  }

  /** A device has one current request, which a new id continues. */
  function continueCurrentRescue(id: string): Rescue | undefined {
    const rescue = data.rescues.findLast(isCurrent);
    if (rescue) {
      rescuesByFormerId.set(rescue.id, rescue);
      rescue.id = id;
    }
    return rescue;
  }

  routes.post('/rescue', requireDeviceId, async context => {
    const request = rescueRequestSchema.safeParse(await context.req.json().catch(() => null));
    if (!request.success) {
      return createValidationResponse(request.error);
    }
    const { detailsVersion, ...fields } = request.data;
    const { id } = fields;
    const latestVersion = Math.max(detailsVersion, detailsVersionsById.get(id) ?? 0);
    detailsVersionsById.set(id, latestVersion);
    const storedRescue = findRescue(id) ?? continueCurrentRescue(id);
    if (storedRescue) {
      if (
        storedRescue.id === id &&
        !hasRescueEnded(storedRescue) &&
        detailsVersion === latestVersion
      ) {
        Object.assign(storedRescue, fields);
      }
      return context.json(storedRescue, 200);
    }
    const now = new Date().toISOString();
    const number = data.rescues.length + 1;
    const rescue: Rescue = {
      ...fields,
      number,
      createdAt: now,
      status: 'sent',
      statusUpdatedAt: now,
    };
    data.rescues.push(rescue);
    return context.json(rescue, 201);
  });

  routes.post('/rescue/:id/cancel', requireDeviceId, context => {
    const id = context.req.param('id');
    const rescue = findRescue(id);
    if (!rescue) {
      return context.notFound();
    }
    if (rescue.id === id && !hasRescueEnded(rescue)) {
      changeStatus(rescue, 'cancelled');
    }
    return context.json(rescue, 200);
  });

  return routes;
}
