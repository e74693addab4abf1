import { z } from 'zod';

import { kmPostFieldsSchema } from '../domain/kmPostInput';
import { isNewerStatus } from '../domain/statusUpdates';
import { directionValues, reportCategoryValues } from '../shared/api/schema';
import type { ReportStatusUpdate } from '../shared/api/types';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

export const REPORT_CATEGORIES = reportCategoryValues;
export const REPORT_SUBTYPES = [
  'stopped_vehicle',
  'wrong_way_driver',
  'obstacle',
  'person_or_animal',
] as const;
const OPEN_STATUSES = ['sending', 'pending', 'received', 'in_progress', 'unknown'] as const;

const reportContentSchema = z.object({
  category: z.enum(REPORT_CATEGORIES),
  subtype: z.enum(REPORT_SUBTYPES).nullable(),
  branch: z.string().nullable(),
  direction: z.enum(directionValues).nullable(),
  km: z.number().nullable(),
  text: z.string(),
  photoIds: z.array(z.string()),
  contactPhone: z.string().nullable(),
});

const storedReportSchema = reportContentSchema.extend({
  id: z.string(),
  /** On the server's clock, as far as the phone knows it. */
  createdAt: z.iso.datetime(),
  status: z.enum([...OPEN_STATUSES, 'closed', 'withdrawn', 'failed']).catch('unknown'),
  /** Null until the server has confirmed the report. */
  statusUpdatedAt: z.string().nullable(),
  hasAttemptedUpload: z.boolean(),
  /** True until the server has stored the photos, or no longer accepts them. */
  hasUnsentPhotos: z.boolean().default(false),
});

/** The form's fields as the driver typed them. */
export const reportDraftSchema = reportContentSchema.omit({ branch: true }).extend({
  ...kmPostFieldsSchema.shape,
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

export type ReportSubtype = (typeof REPORT_SUBTYPES)[number];
export type ReportContent = z.infer<typeof reportContentSchema>;
export type StoredReport = z.infer<typeof storedReportSchema>;
export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type ReportsState = z.infer<typeof reportsSchema>;
type ReportsStore = PersistedStore<ReportsState>;

/** Version 1 has no presets and no branches. */
function migrateReportsToVersion2(stored: unknown): unknown {
  const entrySchema = z.looseObject({}).catch({});
  const { reports, drafts } = z
    .object({
      reports: z.array(entrySchema).catch([]),
      drafts: z.record(z.string(), entrySchema).catch({}),
    })
    .parse(stored);
  const draftEntries = Object.entries(drafts).map(([key, draft]): [string, object] => [
    key,
    { ...draft, subtype: null, line: null },
  ]);
  return {
    reports: reports.map(report => ({ ...report, subtype: null, branch: null })),
    drafts: Object.fromEntries(draftEntries),
  };
}

export function createReportsStore(services: PersistenceServices): Promise<ReportsStore> {
  return createPersistedStore(services, {
    name: 'reports',
    version: 2,
    migrations: { 2: migrateReportsToVersion2 },
    schema: reportsSchema,
  });
}

export function isReportOpen(report: StoredReport): boolean {
  return OPEN_STATUSES.some(status => status === report.status);
}

/** True if the server has confirmed the report, but not its photos. */
export function hasDeferredPhotos(report: StoredReport): boolean {
  return report.hasUnsentPhotos && report.statusUpdatedAt !== null && report.status !== 'withdrawn';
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

/** Ignores an outdated status, and an update for a report that the driver has deleted. */
export function applyReportStatus(store: ReportsStore, update: ReportStatusUpdate): void {
  const report = findReport(store, update.id);
  if (report && isNewerStatus(update, report)) {
    const { status, statusUpdatedAt } = update;
    updateReport(store, report.id, { status, statusUpdatedAt });
  }
  // `awaitsPhotos` never becomes true again, so the order of updates does not matter.
  if (report?.hasUnsentPhotos && update.awaitsPhotos === false) {
    updateReport(store, report.id, { hasUnsentPhotos: false });
  }
}
