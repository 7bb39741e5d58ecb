import { mentionStandingLabels } from '../reading/labels';
import type { Standing } from './standing';

export const standingLabels: Record<Standing, string> = {
  ...mentionStandingLabels,
  mentioned: 'Mentioned',
  not_named: 'Not named',
  unknown: 'Unknown',
};
