import type { Messages } from '../en';

export const profile: Messages['profile'] = {};
