import { useRoute } from 'expo-router';

/** The screen's parameters. `useLocalSearchParams` decodes them twice, turning "50%25" to "50%". */
export function useRouteParams<Params extends object>(): Params {
  return (useRoute().params ?? {}) as Params;
}
