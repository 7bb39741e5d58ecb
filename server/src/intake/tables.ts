import type { Instant } from '../database/columns';

export interface IntakeTables {
  /** The id is the file's hash, so running an interrupted import again finishes it. */
  imports: { id: string; startedAt: Instant; finishedAt: Instant | null };
}
