import { NEW_DRAFT_KEY, type ReportContent, type StoredReport } from '../../src/store/reportsStore';
import type { RescueDetails, StoredRescue } from '../../src/store/rescueStore';
import { createReportContent, createRescueDetails } from './submissionFactories';
import type { TestPhone } from './testPhone';

/** The phone's reports, newest first. */
export function getReports(phone: TestPhone): StoredReport[] {
  return phone.runtime.store.reports.getState().reports;
}

export function getRescue(phone: TestPhone): StoredRescue | null {
  return phone.runtime.store.rescue.getState().request;
}

/** Submits a report as the form does, with its photos stored, and resolves to its id. */
export async function submitReport(
  phone: TestPhone,
  overrides: Partial<ReportContent> = {},
): Promise<string> {
  const content = createReportContent(overrides);
  content.photoIds.forEach(photoId => phone.fakes.photos.storedIds.add(photoId));
  await phone.runAction(() => phone.runtime.submissions.submitReport(content, NEW_DRAFT_KEY));
  return getReports(phone)[0]!.id;
}

/** Starts one attempt as the confirmation does, and resolves to the request's id. */
export async function sendRescue(
  phone: TestPhone,
  overrides: Partial<RescueDetails> = {},
): Promise<string> {
  await phone.runAction(() => phone.runtime.submissions.sendRescue(createRescueDetails(overrides)));
  return getRescue(phone)!.id;
}
