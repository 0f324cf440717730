import type { Messages } from '../en';

export const create: Messages['create'] = {};
