import { createRequiredContext } from '../utils/createRequiredContext';
import type { AppServices } from './ports';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
