import type { Target } from '@leads/contract/catalogue/target';
import type { Instant } from '../database/columns';

export interface ShareTables {
  shares: Target & {
    id: string;
    fromUserId: string;
    toUserId: string;
    message: string;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
