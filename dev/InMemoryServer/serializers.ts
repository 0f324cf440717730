import { findMembership, getActiveMemberships, getVisiblePhotos, isHost } from './access';
import { findOwnPhoto } from './mutations';
import { getAverageRating, isWinner } from './ranking';
import type { EventRecord, MembershipRecord, PhotoRecord, Schemas, TaskRecord, UserRecord } from './records';
import { formatInstant, getEventStatus, getPurgeAt, getTaskState, getTaskWindow, HOUR_MS } from './time';

/** The server processes no images, so every photo reports this colour. */
const AVERAGE_COLOR = '#6b5a7a';

export function getReadyPhotos(event: EventRecord, now: number): PhotoRecord[] {
    return getEventStatus(event, now) === 'purged' ? [] : event.photos.filter((photo) => !photo.isRemoved);
}

export function serializeUser({ id, nickname, locale, createdAt }: UserRecord): Schemas['User'] {
    // There is no push gateway here, so push stays disabled with a token too.
    return { id, nickname, locale, pushEnabled: false, createdAt: formatInstant(createdAt) };
}

export function serializeMembership(member: MembershipRecord, now: number): Schemas['Membership'] {
    return {
        id: member.id,
        displayName: member.displayName,
        role: isHost(member) ? 'host' : 'guest',
        photoCount: getReadyPhotos(member.event, now).filter((photo) => photo.author === member).length,
    };
}

export function serializePhoto(photo: PhotoRecord, caller: MembershipRecord, now: number): Schemas['Photo'] {
    const isOwn = photo.author === caller;
    const result = photo.task.ranking.find((ranked) => ranked.photo === photo);
    // Stable for half an hour, like the real URLs, and valid for 30 to 60 minutes.
    const urlsExpireAt = now - (now % (HOUR_MS / 2)) + HOUR_MS;
    function buildUrl(variant: string): string {
        return `/media/${photo.id}?variant=${variant}&membershipId=${caller.id}&expiresAt=${urlsExpireAt}`;
    }

    return {
        id: photo.id,
        eventId: photo.task.event.id,
        taskId: photo.task.id,
        status: photo.isRemoved ? 'removed' : 'ready',
        authorMembershipId: photo.author.id,
        authorName: photo.author.displayName,
        isOwn,
        uploadId: isOwn ? photo.uploadId : null,
        width: photo.width,
        height: photo.height,
        averageColor: AVERAGE_COLOR,
        uploadedAt: formatInstant(photo.uploadedAt),
        ratingCount: result?.ratingCount ?? photo.starsByRater.size,
        callerStars: photo.starsByRater.get(caller) ?? null,
        avgRating: result ? getAverageRating(result) : null,
        isWinner: isWinner(photo),
        thumbnailUrl: buildUrl('thumbnail'),
        mediumUrl: buildUrl('medium'),
        originalUrl: buildUrl('original'),
        urlsExpireAt: formatInstant(urlsExpireAt),
    };
}

function serializeTask(task: TaskRecord, caller: MembershipRecord, now: number): Schemas['Task'] {
    const { opensAt, closesAt } = getTaskWindow(task);
    const isPurged = getEventStatus(task.event, now) === 'purged';
    const ownPhoto = isPurged ? undefined : findOwnPhoto(task, caller);
    return {
        id: task.id,
        eventId: task.event.id,
        position: task.event.tasks.indexOf(task),
        title: task.title,
        hint: task.hint,
        templateId: task.template?.id ?? null,
        category: task.template?.category ?? null,
        customWindow: task.customWindow !== null,
        opensAt: formatInstant(opensAt),
        closesAt: formatInstant(closesAt),
        state: getTaskState(task, now),
        photoCount: getReadyPhotos(task.event, now).filter((photo) => photo.task === task).length,
        ownPhoto: ownPhoto ? serializePhoto(ownPhoto, caller, now) : null,
        winnerPhotoId: isPurged ? null : (task.ranking[0]?.photo.id ?? null),
    };
}

/** Returns the caller's event as the caller sees it. */
export function serializeEvent(caller: MembershipRecord, now: number): Schemas['Event'] {
    const { event } = caller;
    const status = getEventStatus(event, now);
    const visiblePhotos = status === 'purged' ? [] : getVisiblePhotos(caller);
    const winners = event.tasks.flatMap((task) => task.ranking[0]?.photo ?? []);
    const coverPhoto = winners.find((photo) => visiblePhotos.includes(photo)) ?? visiblePhotos[0];
    return {
        id: event.id,
        name: event.name,
        joinCode: event.joinCode,
        status,
        startsAt: formatInstant(event.startsAt),
        endsAt: formatInstant(event.endsAt),
        purgeAt: formatInstant(getPurgeAt(event)),
        membershipId: caller.id,
        role: isHost(caller) ? 'host' : 'guest',
        displayName: caller.displayName,
        hostName: findMembership(event, event.host)?.displayName ?? event.host.nickname,
        memberCount: getActiveMemberships(event).length,
        photoCount: getReadyPhotos(event, now).length,
        coverPhoto: coverPhoto ? serializePhoto(coverPhoto, caller, now) : null,
        tasks: event.tasks.map((task) => serializeTask(task, caller, now)),
    };
}
