import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];

// Records refer to each other directly. Instants are milliseconds since the epoch.

export interface UserRecord {
    id: string;
    token: string;
    nickname: string;
    locale: Schemas['User']['locale'];
    pushToken: string | null;
    createdAt: number;
}

export interface EventRecord {
    id: string;
    name: string;
    joinCode: string;
    host: UserRecord;
    startsAt: number;
    endsAt: number;
    /** In position order. */
    tasks: TaskRecord[];
    /** Includes removed members. A member who leaves is deleted from the list. */
    memberships: MembershipRecord[];
    /** In upload order. Includes removed photos, which a replayed upload still finds. */
    photos: PhotoRecord[];
    isFinalized: boolean;
    isDeleted: boolean;
}

export interface TimeWindow {
    opensAt: number;
    closesAt: number;
}

export interface TaskRecord {
    id: string;
    event: EventRecord;
    title: string;
    hint: string | null;
    template: Schemas['Template'] | null;
    customWindow: TimeWindow | null;
    /** The rated photos, best first, as they stood when the event was finalized. */
    ranking: RankedPhotoRecord[];
}

export interface RankedPhotoRecord {
    photo: PhotoRecord;
    starSum: number;
    ratingCount: number;
}

export interface MembershipRecord {
    id: string;
    event: EventRecord;
    user: UserRecord;
    displayName: string;
    isRemoved: boolean;
    blockedMemberships: Set<MembershipRecord>;
}

export interface PhotoRecord {
    id: string;
    task: TaskRecord;
    author: MembershipRecord;
    uploadId: string;
    content: Uint8Array<ArrayBuffer>;
    width: number;
    height: number;
    capturedAt: number;
    uploadedAt: number;
    isRemoved: boolean;
    starsByRater: Map<MembershipRecord, number>;
    reasonsByReporter: Map<MembershipRecord, Schemas['ReportReason']>;
    /** Reporters whose report the host has dismissed. The photo stays hidden from them. */
    dismissedReporters: Set<MembershipRecord>;
}
