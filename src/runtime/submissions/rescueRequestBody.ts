import type { RescueRequest } from '../../shared/api/types';
import type { RescueDetails } from '../../store/rescueStore';

export function createRescueRequestBody(id: string, details: RescueDetails): RescueRequest {
  const { kind, phone, direction, position } = details;
  const { lat, lng, accuracyM, branch, km } = position;
  return { id, kind, phone, direction, lat, lng, accuracyM, branch, km };
}

/** Compares only what is sent to the server. */
export function hasSameDetails(first: RescueDetails, second: RescueDetails): boolean {
  return (
    JSON.stringify(createRescueRequestBody('', first)) ===
    JSON.stringify(createRescueRequestBody('', second))
  );
}
