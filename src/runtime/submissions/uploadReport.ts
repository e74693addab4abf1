import { ApiError } from '../../shared/api/apiError';
import type { Services, UploadPart } from '../../shared/services';
import {
  applyReportStatus,
  findReport,
  hasDeferredPhotos,
  type StoredReport,
  updateReport,
} from '../../store/reportsStore';
import { getServerNowMs } from '../../store/serverClockStore';
import type { RuntimeContext } from '../context';

const HTTP_TOO_MANY_REQUESTS = 429;

/** True for a client error that a retry of the same report would get again. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    error.status !== HTTP_TOO_MANY_REQUESTS
  );
}

/** True for a repeat that needs the server's photo storage. An undelivered danger does not. */
function needsStorage(report: StoredReport): boolean {
  const isRepeatWithPhotos = report.hasAttemptedUpload && report.photoIds.length > 0;
  return isRepeatWithPhotos && (report.subtype === null || hasDeferredPhotos(report));
}

/** Omits a photo whose file is gone, so that it cannot block the rest of the report. */
async function createPhotoParts(services: Services, report: StoredReport): Promise<UploadPart[]> {
  const results = await Promise.all(
    report.photoIds.map(id => services.photos.createUploadPart(id)),
  );
  const parts = results.filter(part => part !== null);
  if (parts.length < results.length) {
    services.logger.warn(`Report ${report.id} has ${results.length - parts.length} missing photos`);
  }
  return parts;
}

/**
 * Makes one attempt. A `sending` report stays so unless the server accepts or refuses it.
 * For a report that the server already has, the same request delivers the deferred photos.
 */
export async function uploadReport(
  { services, store }: RuntimeContext,
  report: StoredReport,
  cancelSignal: AbortSignal,
): Promise<'completed' | 'aborted'> {
  const { id, category, subtype, branch, direction, km, text, contactPhone, createdAt } = report;
  try {
    // Each upload can cost 1.5 MB of mobile data.
    if (needsStorage(report) && !(await store.api.canStorePhotos(cancelSignal))) {
      return 'completed';
    }
    const photos = await createPhotoParts(services, report);
    await store.reports.waitUntilSaved();
    if (cancelSignal.aborted) {
      return 'aborted';
    }
    if (!report.hasAttemptedUpload) {
      updateReport(store.reports, id, { hasAttemptedUpload: true });
    }
    // The server corrects `createdAt` by the error that it finds in `sentAt`.
    const sentAt = new Date(getServerNowMs(store.serverClock)).toISOString();
    const fields = {
      id,
      category,
      subtype,
      branch,
      direction,
      km,
      text,
      contactPhone,
      createdAt,
      sentAt,
    };
    const reply = await store.api.createReport(fields, photos, cancelSignal);
    applyReportStatus(store.reports, { ...reply, awaitsPhotos: reply.awaitsPhotos ?? false });
  } catch (error) {
    if (cancelSignal.aborted) {
      return 'aborted';
    }
    services.logger.warn(`Cannot upload report ${id}`, error);
    if (isRefusal(error) && findReport(store.reports, id)?.status === 'sending') {
      updateReport(store.reports, id, { status: 'failed' });
    }
  }
  return 'completed';
}
