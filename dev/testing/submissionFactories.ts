import { randomUUID } from 'node:crypto';

import type { ReportContent, StoredReport } from '../../src/store/reportsStore';
import type { RescueDetails, StoredRescue } from '../../src/store/rescueStore';
import { getTestRoadCoordinates } from './testRoad';

export function createReportContent(overrides: Partial<ReportContent> = {}): ReportContent {
  return {
    category: 'debris',
    subtype: null,
    branch: null,
    direction: 'W',
    km: 16.9,
    text: 'Lorry tyre in the right lane just after the bend.',
    photoIds: [],
    contactPhone: null,
    ...overrides,
  };
}

/** A report that the server has confirmed, unless its `status` is the phone's own. */
export function createStoredReport(overrides: Partial<StoredReport> = {}): StoredReport {
  const now = new Date().toISOString();
  const isLocal = overrides.status === 'sending' || overrides.status === 'failed';
  return {
    ...createReportContent(),
    id: randomUUID(),
    createdAt: now,
    status: 'pending',
    statusUpdatedAt: isLocal ? null : now,
    hasAttemptedUpload: true,
    hasUnsentPhotos: false,
    ...overrides,
  };
}

export function createRescueDetails(overrides: Partial<RescueDetails> = {}): RescueDetails {
  return {
    kind: 'breakdown',
    phone: '+390000000000',
    direction: 'W',
    position: {
      source: 'gps',
      ...getTestRoadCoordinates('W', 16.9),
      accuracyM: 8,
      branch: null,
      km: 16.9,
    },
    ...overrides,
  };
}

export function createStoredRescue(overrides: Partial<StoredRescue> = {}): StoredRescue {
  const isLocal = overrides.status === 'sending' || overrides.status === 'failed';
  return {
    id: randomUUID(),
    number: isLocal ? null : 41,
    details: createRescueDetails(),
    detailsVersion: 0,
    status: 'sent',
    statusUpdatedAt: isLocal ? null : new Date().toISOString(),
    requestedAtMs: Date.now(),
    hasUnsentCorrection: false,
    hasUnsentCancellation: false,
    hasChangeFailed: false,
    correctedAtMs: null,
    isDismissed: false,
    ...overrides,
  };
}
