import type { Messages } from '../en';

export const downloads: Messages['downloads'] = {};
