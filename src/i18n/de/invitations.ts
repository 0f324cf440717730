import type { Messages } from '../en';

export const invitations: Messages['invitations'] = {};
