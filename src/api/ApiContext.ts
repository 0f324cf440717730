import { createRequiredContext } from '../utils/createRequiredContext';
import type { Api } from './client';

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');
