import type { Brand } from '@leads/contract/brands/routes';

export interface BrandTables {
  brands: Brand & { teamId: string };
}
