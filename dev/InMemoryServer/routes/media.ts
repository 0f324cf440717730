import { getActiveMemberships, type RequestContext, requireEvent, requireUnpurged, type Routes } from '../access';
import { createZip } from '../createZip';
import { HttpError } from '../errors';
import { selectPhotos } from './photos';

/** Serves the uploaded bytes for every variant. The URL is not signed, but it expires and needs a membership. */
function getMedia({ store, resourceId, searchParams }: RequestContext): Response {
    const viewer = store.existingEvents
        .flatMap(getActiveMemberships)
        .find(({ id }) => id === searchParams.get('membershipId'));
    if (store.now >= Number(searchParams.get('expiresAt'))) throw new HttpError('link_expired');
    if (!viewer) throw new HttpError('access_denied');
    requireUnpurged(viewer.event, store.now);
    const photo = viewer.event.photos.find(({ id }) => id === resourceId);
    if (!photo || photo.isRemoved) throw new HttpError('photo_not_found');
    return new Response(photo.content, { headers: { 'Content-Type': 'image/jpeg', 'Cache-Control': 'private' } });
}

function getArchive(context: RequestContext): Response {
    const { event, caller } = requireEvent(context);
    requireUnpurged(event, context.store.now);
    const entries = selectPhotos(caller, context.query).map(({ id, content }) => ({ name: `${id}.jpg`, content }));
    return new Response(createZip(entries), { headers: { 'Content-Type': 'application/zip' } });
}

export const mediaRoutes: Routes = {
    'GET /media/:id': getMedia,
    'GET /events/:id/archive': getArchive,
};
