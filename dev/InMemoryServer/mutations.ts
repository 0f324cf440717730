import { getActiveMemberships } from './access';
import type { EventRecord, MembershipRecord, PhotoRecord, TaskRecord, UserRecord } from './records';
import type { Store } from './Store';

export type TaskFields = Pick<TaskRecord, 'title' | 'hint' | 'template' | 'customWindow'>;
type EventFields = Pick<EventRecord, 'id' | 'name' | 'joinCode' | 'host' | 'startsAt' | 'endsAt'>;
type PhotoFields = Omit<PhotoRecord, 'id' | 'isRemoved' | 'starsByRater' | 'reasonsByReporter' | 'dismissedReporters'>;

export function insertUser(store: Store, fields: Pick<UserRecord, 'nickname' | 'locale'>): UserRecord {
    const id = store.createId();
    const user = { ...fields, id, token: `token-${id}`, pushToken: null, createdAt: store.now };
    store.users.add(user);
    return user;
}

export function insertEvent(store: Store, fields: EventFields, tasks: TaskFields[]): EventRecord {
    const event = { ...fields, tasks: [], memberships: [], photos: [], isFinalized: false, isDeleted: false };
    store.events.push(event);
    tasks.forEach((task) => insertTask(store, event, task));
    insertMembership(store, event, fields.host);
    return event;
}

export function deleteEvent(store: Store, event: EventRecord): void {
    event.isDeleted = true;
    store.sendToMembers(event, { type: 'event_deleted', eventId: event.id });
}

export function insertTask(store: Store, event: EventRecord, fields: TaskFields): void {
    event.tasks.push({ ...fields, id: store.createId(), event, ranking: [] });
}

/** Returns the user's nickname, with the lowest free suffix when another member already shows it. */
export function pickDisplayName(event: EventRecord, user: UserRecord): string {
    const usedNames = getActiveMemberships(event)
        .filter((membership) => membership.user !== user)
        .map((membership) => membership.displayName.toLowerCase());
    let displayName = user.nickname;
    for (let suffix = 2; usedNames.includes(displayName.toLowerCase()); suffix += 1) {
        displayName = `${user.nickname} ${suffix}`;
    }
    return displayName;
}

export function insertMembership(store: Store, event: EventRecord, user: UserRecord): MembershipRecord {
    const membership: MembershipRecord = {
        id: store.createId(),
        event,
        user,
        displayName: pickDisplayName(event, user),
        isRemoved: false,
        blockedMemberships: new Set(),
    };
    event.memberships.push(membership);
    store.publishChanges(event, ['memberships']);
    return membership;
}

/** Deletes the member's photos and ratings. A member who left may rejoin; a removed member may not. */
export function endMembership(store: Store, member: MembershipRecord, cause: 'left' | 'removed'): void {
    const { event } = member;
    const removedPhotos = event.photos.filter((photo) => photo.author === member && !photo.isRemoved);
    removedPhotos.forEach(markPhotoRemoved);
    event.photos.forEach((photo) => photo.starsByRater.delete(member));
    member.isRemoved = true;
    if (cause === 'left') event.memberships = event.memberships.filter((other) => other !== member);

    store.sendToUser(member.user, { type: 'access_revoked', eventId: event.id });
    const removedPhotoIds = removedPhotos.map((photo) => photo.id);
    store.publishChanges(event, ['memberships', 'photos', 'ratings'], removedPhotoIds);
}

export function findOwnPhoto(task: TaskRecord, author: MembershipRecord): PhotoRecord | undefined {
    return task.event.photos.find((photo) => photo.task === task && photo.author === author && !photo.isRemoved);
}

/** Replaces the author's current photo for the task, if there is one. */
export function insertPhoto(store: Store, fields: PhotoFields): PhotoRecord {
    const replacedPhoto = findOwnPhoto(fields.task, fields.author);
    if (replacedPhoto) markPhotoRemoved(replacedPhoto);
    const photo: PhotoRecord = {
        ...fields,
        id: store.createId(),
        isRemoved: false,
        starsByRater: new Map(),
        reasonsByReporter: new Map(),
        dismissedReporters: new Set(),
    };
    fields.task.event.photos.push(photo);
    store.publishChanges(fields.task.event, ['photos'], replacedPhoto ? [replacedPhoto.id] : []);
    return photo;
}

export function removePhoto(store: Store, photo: PhotoRecord): void {
    markPhotoRemoved(photo);
    store.publishChanges(photo.task.event, ['photos'], [photo.id]);
}

function markPhotoRemoved(photo: PhotoRecord): void {
    photo.isRemoved = true;
    photo.starsByRater.clear();
}
