import type { Messages } from '../en';

export const moderation: Messages['moderation'] = {};
