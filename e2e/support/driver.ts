import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { readSceneFrame } from '../../dev/demo-data/cameraFrames';
import type { components } from '../../src/shared/api/schema';

type Schemas = components['schemas'];
type RescueValues = Partial<Schemas['RescueRequest']>;

const DEFAULT_RESCUE = {
  kind: 'breakdown',
  phone: '+390000000000',
  direction: 'W',
  km: 2,
} as const;

interface SentRescue {
  number: number;
  correct: (changes: RescueValues) => Promise<unknown>;
}

/** Sends a rescue request from a new device. */
export async function sendRescue(
  api: APIRequestContext,
  values: RescueValues = {},
): Promise<SentRescue> {
  const headers = { 'X-Device-Id': randomUUID() };
  const id = randomUUID();

  async function postRescue(changes: RescueValues): Promise<Schemas['Rescue']> {
    const details = { ...DEFAULT_RESCUE, ...values, ...changes };
    const data = { id, ...(await getCoordinates(api, details)), ...details };
    const response = await api.post('/rescue', { headers, data, failOnStatusCode: true });
    return (await response.json()) as Schemas['Rescue'];
  }

  return { number: (await postRescue({})).number, correct: postRescue };
}

/** Sends a report with one photo from a new device, and returns its number. */
export async function sendReport(
  api: APIRequestContext,
  fields: Record<string, string> = {},
): Promise<number> {
  const buffer = Buffer.from(readSceneFrame('roadworks', 0));
  const response = await api.post('/reports', {
    headers: { 'X-Device-Id': randomUUID() },
    multipart: {
      id: randomUUID(),
      category: 'debris',
      text: 'A tyre is lying in the right lane.',
      photos: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
      ...fields,
    },
    failOnStatusCode: true,
  });
  return ((await response.json()) as Schemas['Report']).number;
}

/** Returns the vertex of the road's geometry that is about at the point. */
async function getCoordinates(
  api: APIRequestContext,
  { branch = null, direction, km }: RescueValues,
): Promise<{ lat?: number; lng?: number }> {
  const { segments } = (await (await api.get('/static')).json()) as Schemas['StaticData'];
  const carriageway = segments.filter(
    item => item.branch === branch && item.direction === direction,
  );
  for (const { startKm, endKm, polyline } of carriageway) {
    const fraction = (Number(km) - startKm) / (endKm - startKm);
    if (fraction >= 0 && fraction <= 1) {
      const [lat, lng] = polyline[Math.round(fraction * (polyline.length - 1))] ?? [];
      return { lat, lng };
    }
  }
  return {};
}
