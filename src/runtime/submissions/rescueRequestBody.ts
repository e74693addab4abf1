import { shallow } from 'zustand/vanilla/shallow';

import type { RescueRequest } from '../../shared/api/types';
import type { RescueDetails, StoredRescue } from '../../store/rescueStore';

function getSentFields(details: RescueDetails): Omit<RescueRequest, 'id' | 'detailsVersion'> {
  const { kind, phone, direction, position } = details;
  const { lat, lng, accuracyM, branch, km } = position;
  return { kind, phone, direction, lat, lng, accuracyM, branch, km };
}

export function createRescueRequestBody(request: StoredRescue): RescueRequest {
  const { id, detailsVersion, details } = request;
  return { id, detailsVersion, ...getSentFields(details) };
}

/** Compares only what is sent to the server. */
export function hasSameDetails(first: RescueDetails, second: RescueDetails): boolean {
  return shallow(getSentFields(first), getSentFields(second));
}
