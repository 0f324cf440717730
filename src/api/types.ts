import type { components } from './schema';

export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ApiError']['errorCode'];
export type Event = Schemas['Event'];
export type Photo = Schemas['Photo'];
export type Task = Schemas['Task'];
export type User = Schemas['User'];
