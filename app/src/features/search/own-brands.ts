import { useBrands } from '../../api/brands';

/** Undefined until the team's list has loaded. */
export function useHasOwnBrand(): boolean | undefined {
  return useBrands().data?.items.some(({ relation }) => relation === 'ours');
}
