import type { Messages } from '../en';

export const photos: Messages['photos'] = {};
