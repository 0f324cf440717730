import type { Messages } from '../en';

export const join: Messages['join'] = {};
