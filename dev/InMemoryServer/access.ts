import { HttpError } from './errors';
import type { FieldReader } from './FieldReader';
import type { EventRecord, MembershipRecord, PhotoRecord, TaskRecord, UserRecord } from './records';
import type { Store } from './Store';
import { getEventStatus } from './time';

export interface RequestContext {
    store: Store;
    /** The path's one parameter, or an empty string. */
    resourceId: string;
    token: string | null;
    body: FieldReader;
    query: FieldReader;
    searchParams: URLSearchParams;
}

export type RouteHandler = (context: RequestContext) => Response | Promise<Response>;

/** Handlers by method and path, as in `'GET /events/:id'`. */
export type Routes = Record<string, RouteHandler>;

export function getActiveMemberships(event: EventRecord): MembershipRecord[] {
    return event.memberships.filter((membership) => !membership.isRemoved);
}

export function findMembership(event: EventRecord, user: UserRecord): MembershipRecord | undefined {
    return getActiveMemberships(event).find((membership) => membership.user === user);
}

export function getUserMemberships(store: Store, user: UserRecord): MembershipRecord[] {
    return store.existingEvents.flatMap((event) => findMembership(event, user) ?? []);
}

export function isHost(membership: MembershipRecord): boolean {
    return membership.event.host === membership.user;
}

export function isVisibleTo(photo: PhotoRecord, caller: MembershipRecord): boolean {
    return !photo.isRemoved && !photo.reasonsByReporter.has(caller) && !caller.blockedMemberships.has(photo.author);
}

/** Returns the photos that `caller` can see, newest first. */
export function getVisiblePhotos(caller: MembershipRecord): PhotoRecord[] {
    return caller.event.photos
        .filter((photo) => isVisibleTo(photo, caller))
        .reverse()
        .sort((first, second) => second.uploadedAt - first.uploadedAt);
}

export function requireUser({ store, token }: RequestContext): UserRecord {
    const user = [...store.users].find((candidate) => candidate.token === token);
    if (!user) throw new HttpError('invalid_token');
    return user;
}

export function requireMembership(event: EventRecord, user: UserRecord): MembershipRecord {
    if (event.isDeleted) throw new HttpError('event_deleted');
    const membership = findMembership(event, user);
    if (!membership) throw new HttpError('access_denied');
    return membership;
}

export function requireHost(caller: MembershipRecord): void {
    if (!isHost(caller)) throw new HttpError('host_required');
}

export function requireUnpurged(event: EventRecord, now: number): void {
    if (getEventStatus(event, now) === 'purged') throw new HttpError('photos_expired');
}

export function requireEvent(context: RequestContext): { event: EventRecord; caller: MembershipRecord } {
    const user = requireUser(context);
    const event = context.store.events.find(({ id }) => id === context.resourceId);
    if (!event) throw new HttpError('event_not_found');
    return { event, caller: requireMembership(event, user) };
}

export function requireTask(context: RequestContext): { task: TaskRecord; caller: MembershipRecord } {
    const user = requireUser(context);
    const task = context.store.existingEvents
        .flatMap((event) => event.tasks)
        .find(({ id }) => id === context.resourceId);
    if (!task) throw new HttpError('task_not_found');
    return { task, caller: requireMembership(task.event, user) };
}

export function requirePhoto(context: RequestContext): { photo: PhotoRecord; caller: MembershipRecord } {
    const user = requireUser(context);
    const photo = context.store.existingEvents
        .flatMap((event) => event.photos)
        .find(({ id }) => id === context.resourceId);
    if (!photo) throw new HttpError('photo_not_found');
    const caller = requireMembership(photo.task.event, user);
    requireUnpurged(caller.event, context.store.now);
    if (photo.isRemoved) throw new HttpError('photo_not_found');
    return { photo, caller };
}

export function requireMember(context: RequestContext): { member: MembershipRecord; caller: MembershipRecord } {
    const user = requireUser(context);
    const member = context.store.existingEvents
        .flatMap(getActiveMemberships)
        .find(({ id }) => id === context.resourceId);
    if (!member) throw new HttpError('membership_not_found');
    return { member, caller: requireMembership(member.event, user) };
}
