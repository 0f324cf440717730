import type { Messages } from '../en';

export const uploads: Messages['uploads'] = {};
