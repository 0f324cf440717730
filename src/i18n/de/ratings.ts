import type { Messages } from '../en';

export const ratings: Messages['ratings'] = {};
