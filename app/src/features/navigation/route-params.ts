import { useNavigation, useRoute } from 'expo-router';

/** The screen's parameters. `useLocalSearchParams` decodes them twice, turning "50%25" to "50%". */
export function useRouteParams<Params extends object>(): Params {
  return (useRoute().params ?? {}) as Params;
}

/** Changes this screen's parameters. The router's `setParams` writes to whichever is in front. */
export function useSetRouteParams<Params extends object>(): (params: Partial<Params>) => void {
  return useNavigation<{ setParams: (params: Partial<Params>) => void }>().setParams;
}
