import { intakeRoutes } from '@leads/contract/intake/routes';
import type { StreetSource } from '@leads/places/geocoder';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from './session';

const FRESH_MILLISECONDS = 60 * 60 * 1000;

/** Fetches a town's streets once, however many addresses in it are typed. */
export function useStreetSource(): StreetSource {
  const api = useApi();
  const queries = useQueryClient();
  return (body) =>
    queries.fetchQuery({
      queryKey: ['streets', body],
      queryFn: async () => (await api.call(intakeRoutes.streets, { body })).items,
      staleTime: FRESH_MILLISECONDS,
    });
}
