import type { Messages } from '../en';

export const notifications: Messages['notifications'] = {};
