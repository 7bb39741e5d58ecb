import type { Relation } from '@leads/contract/brands/routes';
import { useBrands } from '../../api/brands';

/** Undefined until the team's list has loaded. */
export function useHasBrand(relation: Relation): boolean | undefined {
  return useBrands().data?.items.some((brand) => brand.relation === relation);
}
