import { type RequestContext, requireEvent, requireHost, requirePhoto, type Routes } from '../access';
import { HttpError } from '../errors';
import type { PhotoRecord, Schemas } from '../records';
import { createEmptyResponse } from '../responses';
import { getReadyPhotos, serializePhoto } from '../serializers';

const REPORT_REASONS: Schemas['ReportReason'][] = ['i_am_in_photo', 'inappropriate', 'harassment', 'spam', 'other'];

/** Returns one reason for each report that the host has not dismissed. */
export function getOpenReportReasons(photo: PhotoRecord): Schemas['ReportReason'][] {
    return [...photo.reasonsByReporter]
        .filter(([reporter]) => !photo.dismissedReporters.has(reporter))
        .map(([, reason]) => reason);
}

function reportPhoto(context: RequestContext): Response {
    const { photo, caller } = requirePhoto(context);
    const reason = context.body.readChoice('reason', REPORT_REASONS);
    if (photo.author === caller) throw new HttpError('own_photo');
    if (!photo.reasonsByReporter.has(caller)) {
        photo.reasonsByReporter.set(caller, reason);
        context.store.publishChanges(caller.event, ['reports']);
    }
    return createEmptyResponse();
}

function dismissReports(context: RequestContext): Response {
    const { photo, caller } = requirePhoto(context);
    requireHost(caller);
    photo.dismissedReporters = new Set(photo.reasonsByReporter.keys());
    context.store.publishChanges(caller.event, ['reports']);
    return createEmptyResponse();
}

function listReportedPhotos(context: RequestContext): Response {
    const { now } = context.store;
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    const items: Schemas['ReportedPhoto'][] = getReadyPhotos(event, now)
        .map((photo) => ({ photo, reasons: getOpenReportReasons(photo) }))
        .filter(({ reasons }) => reasons.length > 0)
        .map(({ photo, reasons }) => ({
            photo: serializePhoto(photo, caller, now),
            reasons: REPORT_REASONS.filter((reason) => reasons.includes(reason)),
            reportCount: reasons.length,
        }));
    return Response.json({ items });
}

export const reportRoutes: Routes = {
    'POST /photos/:id/reports': reportPhoto,
    'DELETE /photos/:id/reports': dismissReports,
    'GET /events/:id/reports': listReportedPhotos,
};
