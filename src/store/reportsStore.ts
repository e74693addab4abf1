import { z } from 'zod';

import { isNewerStatus } from '../domain/statusUpdates';
import type { ReportStatusUpdate } from '../shared/api/types';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

export const REPORT_CATEGORIES = ['hazard', 'damage', 'debris', 'signage', 'other'] as const;
const OPEN_STATUSES = ['sending', 'pending', 'received', 'in_progress', 'unknown'] as const;

const reportContentSchema = z.object({
  category: z.enum(REPORT_CATEGORIES),
  direction: z.enum(['E', 'W']).nullable(),
  km: z.number().nullable(),
  text: z.string(),
  photoIds: z.array(z.string()),
  contactPhone: z.string().nullable(),
});

const storedReportSchema = reportContentSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum([...OPEN_STATUSES, 'closed', 'withdrawn', 'failed']).catch('unknown'),
  /** Null until the server has confirmed the report. */
  statusUpdatedAt: z.string().nullable(),
  hasAttemptedUpload: z.boolean(),
});

/** The form's fields as the driver typed them. */
export const reportDraftSchema = reportContentSchema.extend({
  km: z.string(),
  contactPhone: z.string(),
});

const reportsSchema = z.object({
  /** Newest first. A damaged entry is dropped on its own. */
  reports: z
    .array(storedReportSchema.nullable().catch(null))
    .transform(reports => reports.filter(report => report !== null))
    .catch([]),
  /** By `NEW_DRAFT_KEY`, or by the id of the failed report that the draft replaces. */
  drafts: z.record(z.string(), reportDraftSchema.optional().catch(undefined)).catch({}),
});

export const NEW_DRAFT_KEY = 'new';

export type ReportContent = z.infer<typeof reportContentSchema>;
export type StoredReport = z.infer<typeof storedReportSchema>;
export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type ReportsState = z.infer<typeof reportsSchema>;
type ReportsStore = PersistedStore<ReportsState>;

export function createReportsStore(services: PersistenceServices): Promise<ReportsStore> {
  return createPersistedStore(services, { name: 'reports', version: 1, schema: reportsSchema });
}

export function isReportOpen(report: StoredReport): boolean {
  return OPEN_STATUSES.some(status => status === report.status);
}

export function findReport(
  store: Pick<ReportsStore, 'getState'>,
  id: string,
): StoredReport | undefined {
  return store.getState().reports.find(report => report.id === id);
}

export function updateReport(store: ReportsStore, id: string, patch: Partial<StoredReport>): void {
  store.setState(({ reports }) => ({
    reports: reports.map(report => (report.id === id ? { ...report, ...patch } : report)),
  }));
}

/** An `undefined` draft discards the stored one. */
export function setDraft(store: ReportsStore, key: string, draft: ReportDraft | undefined): void {
  store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

/** Ignores an outdated update, and one for a report that the driver has deleted. */
export function applyReportStatus(store: ReportsStore, update: ReportStatusUpdate): void {
  const report = findReport(store, update.id);
  if (report && isNewerStatus(update, report)) {
    const { status, statusUpdatedAt } = update;
    updateReport(store, report.id, { status, statusUpdatedAt });
  }
}
