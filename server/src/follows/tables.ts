import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Instant } from '../database/columns';

export interface FollowTables {
  follows: { userId: string; targetType: TargetType; targetId: string; createdAt: Instant };
}
