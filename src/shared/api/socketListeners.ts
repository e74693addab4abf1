/** Wraps listeners so that they receive normalised payloads. An invalid one is left to the next poll. */
import { z, type ZodType } from 'zod';

import type { RoadListener, StatusListener } from '../services';
import { checkpointsSchema, eventsSchema, travelTimesSchema } from './roadSchemas';
import { reportStatusUpdateSchema, rescueStatusUpdateSchema } from './submissionSchemas';

const clearedEventsSchema = z.object({ eventIds: z.array(z.string()) });
const changedCheckpointsSchema = z.object({
  checkpoints: checkpointsSchema,
  removedIds: z.array(z.string()),
});
const hiddenCameraSchema = z.object({ cameraId: z.string() });

function createPayloadHandler<Payload>(
  schema: ZodType<Payload>,
  listener: (payload: Payload) => void,
): (payload: unknown) => void {
  return payload => {
    const { success, data } = schema.safeParse(payload);
    if (success) {
      listener(data);
    }
  };
}

/** For a payload that is one item of a list reply. */
function createItemHandler<Item>(
  listSchema: ZodType<Item[]>,
  listener: (item: Item) => void,
): (payload: unknown) => void {
  return payload => listSchema.safeParse([payload]).data?.forEach(item => listener(item));
}

export function createNormalizingRoadListener(listener: RoadListener): RoadListener {
  return {
    ...listener,
    onEvent: createItemHandler(eventsSchema, listener.onEvent),
    onEventsCleared: createPayloadHandler(clearedEventsSchema, listener.onEventsCleared),
    onCheckpointsChanged: createPayloadHandler(
      changedCheckpointsSchema,
      listener.onCheckpointsChanged,
    ),
    onDelayChanged: createItemHandler(travelTimesSchema, listener.onDelayChanged),
    onCameraHidden: createPayloadHandler(hiddenCameraSchema, listener.onCameraHidden),
  };
}

export function createNormalizingStatusListener(listener: StatusListener): StatusListener {
  return {
    ...listener,
    onReportStatus: createPayloadHandler(reportStatusUpdateSchema, listener.onReportStatus),
    onRescueStatus: createPayloadHandler(rescueStatusUpdateSchema, listener.onRescueStatus),
  };
}
