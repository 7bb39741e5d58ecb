import type { Coverage } from '@leads/contract/search/routes';
import { formatCount, plural } from '../../ui/format/count';
import { capitalised } from '../../ui/format/line';

/** "Specifications for 12 of 340 projects". */
export function formatCoverage({ basis, read, projects, projectsIsCapped }: Coverage): string {
  const whole = `${projectsIsCapped ? 'over ' : ''}${plural(projects, 'project')}`;
  const share = read > projects ? plural(read, 'project') : `${formatCount(read)} of ${whole}`;
  return `${capitalised(basis)} for ${share}`;
}
