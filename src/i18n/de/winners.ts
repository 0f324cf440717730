import type { Messages } from '../en';

export const winners: Messages['winners'] = {};
