import type { Messages } from '../en';

export const access: Messages['access'] = {};
