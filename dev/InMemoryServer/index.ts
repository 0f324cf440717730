export type { EventOptions, PhotoOptions, RatingOptions, ReportOptions, TaskOptions, UserOptions } from './fixtures';
export { InMemoryServer, type LoggedRequest } from './InMemoryServer';
export type { ServerMode } from './modes';
export type { EventRecord, MembershipRecord, PhotoRecord, TaskRecord, UserRecord } from './records';
