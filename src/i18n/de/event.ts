import type { Messages } from '../en';

export const event: Messages['event'] = {};
