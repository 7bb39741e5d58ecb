import { z } from 'zod';
import { id } from '../api/fields';
import { companySummary, projectSummary } from './records';
import { targetType } from './vocabulary';

/** What a follow, a note, a share or an update is about. */
export const target = z.object({ targetType, targetId: id });
export type Target = z.infer<typeof target>;

export const targetSummary = z.discriminatedUnion('kind', [projectSummary, companySummary]);
export type TargetSummary = z.infer<typeof targetSummary>;

export function nameOf(summary: TargetSummary): string {
  return summary.kind === 'project' ? summary.title : summary.name;
}
