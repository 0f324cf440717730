import { findMembership } from './access';
import { insertEvent, insertMembership, insertPhoto, insertUser, type TaskFields } from './mutations';
import type { EventRecord, MembershipRecord, PhotoRecord, Schemas, TaskRecord, UserRecord } from './records';
import { DEFAULT_PHOTO_SIZE, MINIMAL_JPEG } from './routes/photos';
import type { Store } from './Store';
import { TEMPLATES } from './templates';
import { DAY_MS, getTaskWindow, HOUR_MS, type Instant, toEpochMs } from './time';

export interface UserOptions {
    /** Default: "Jil". */
    nickname?: string;
    locale?: UserRecord['locale'];
}

export interface TaskOptions {
    /** The title of a template ("Best dance move") also gives the task its category and hint. */
    title: string;
    hint?: string;
    /** Either instant makes the window custom. The other defaults to the event's. */
    opensAt?: Instant;
    closesAt?: Instant;
}

export interface EventOptions {
    /** Default: a new user "Lena". */
    host?: UserRecord;
    guests?: UserRecord[];
    /** Default: "Lena & Jonas". */
    name?: string;
    joinCode?: string;
    /** Selects the default `startsAt`. Default: 'live'. An 'expiring' event is purged in 42 hours. */
    status?: keyof typeof START_OFFSETS_MS;
    startsAt?: Instant;
    /** Default: 6 hours after `startsAt`. */
    endsAt?: Instant;
    /** Default: "The first dance", "Best dance move" and "Light and shadow". */
    tasks?: TaskOptions[];
}

export interface PhotoOptions {
    task: TaskRecord;
    /** Joins the event if needed. Default: a new guest "Marie". */
    author?: UserRecord;
    /** Each value is the rating of one new guest. */
    stars?: number[];
    /** Default: now, or the last instant of the window when the task has closed. */
    uploadedAt?: Instant;
    uploadId?: string;
    width?: number;
    height?: number;
}

export interface RatingOptions {
    photo: PhotoRecord;
    /** Joins the event if needed. Default: a new guest. */
    rater?: UserRecord;
    /** Default: 5. */
    stars?: number;
}

export interface ReportOptions {
    photo: PhotoRecord;
    /** Joins the event if needed. Default: a new guest. */
    reporter?: UserRecord;
    reason?: Schemas['ReportReason'];
}

const DEFAULT_DURATION_MS = 6 * HOUR_MS;
const DEFAULT_TASKS = [{ title: 'The first dance' }, { title: 'Best dance move' }, { title: 'Light and shadow' }];
const START_OFFSETS_MS = {
    upcoming: DAY_MS,
    live: -HOUR_MS,
    ended: -DAY_MS,
    expiring: -28.5 * DAY_MS,
    purged: -40 * DAY_MS,
};

export function createUser(store: Store, { nickname = 'Jil', locale = 'en' }: UserOptions): UserRecord {
    return insertUser(store, { nickname, locale });
}

function buildTaskFields(
    { title, hint, opensAt, closesAt }: TaskOptions,
    startsAt: number,
    endsAt: number,
): TaskFields {
    const template = TEMPLATES.find((candidate) => candidate.title === title) ?? null;
    const window = { opensAt: toEpochMs(opensAt ?? startsAt), closesAt: toEpochMs(closesAt ?? endsAt) };
    const isCustom = opensAt !== undefined || closesAt !== undefined;
    return { title, hint: hint ?? template?.hint ?? null, template, customWindow: isCustom ? window : null };
}

export function createEvent(store: Store, options: EventOptions): EventRecord {
    const { name = 'Lena & Jonas', joinCode = store.createJoinCode(), status = 'live', guests = [] } = options;
    const host = options.host ?? createUser(store, { nickname: 'Lena' });
    const startsAt = toEpochMs(options.startsAt ?? store.now + START_OFFSETS_MS[status]);
    const endsAt = toEpochMs(options.endsAt ?? startsAt + DEFAULT_DURATION_MS);
    const tasks = (options.tasks ?? DEFAULT_TASKS).map((task) => buildTaskFields(task, startsAt, endsAt));
    const event = insertEvent(store, { id: store.createId(), name, joinCode, host, startsAt, endsAt }, tasks);
    guests.forEach((guest) => addMember(store, event, guest));
    return event;
}

export function addMember(store: Store, event: EventRecord, user?: UserRecord): MembershipRecord {
    const member = user ?? createUser(store, { nickname: 'Guest' });
    return findMembership(event, member) ?? insertMembership(store, event, member);
}

export function addPhoto(store: Store, options: PhotoOptions): PhotoRecord {
    const { task, stars = [], uploadId = store.createId() } = options;
    const uploadedAt = toEpochMs(options.uploadedAt ?? Math.min(store.now, getTaskWindow(task).closesAt - 1));
    const photo = insertPhoto(store, {
        task,
        author: addMember(store, task.event, options.author ?? createUser(store, { nickname: 'Marie' })),
        uploadId,
        content: MINIMAL_JPEG,
        width: options.width ?? DEFAULT_PHOTO_SIZE.width,
        height: options.height ?? DEFAULT_PHOTO_SIZE.height,
        capturedAt: uploadedAt,
        uploadedAt,
    });
    stars.forEach((starCount) => addRating(store, { photo, stars: starCount }));
    return photo;
}

export function addRating(store: Store, { photo, rater, stars = 5 }: RatingOptions): void {
    photo.starsByRater.set(addMember(store, photo.task.event, rater), stars);
    store.publishChanges(photo.task.event, ['ratings']);
}

export function addReport(store: Store, { photo, reporter, reason = 'inappropriate' }: ReportOptions): void {
    photo.reasonsByReporter.set(addMember(store, photo.task.event, reporter), reason);
    store.publishChanges(photo.task.event, ['reports']);
}
