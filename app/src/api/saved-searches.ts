import type { RouteReply } from '@leads/contract/api/route';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import {
  savedSearchRoutes as routes,
  type SavedSearch,
} from '@leads/contract/saved-searches/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Search } from './search';
import { useApi } from './session';
import { useUnsent } from './unsent';

const queryKey = ['searches'];
const DELETING = ['searches', 'delete'];

export type Searches = RouteReply<typeof routes.list>;
type Saving = Pick<SavedSearch, 'id' | 'name' | 'search' | 'alertsOn'> & { count?: number };

interface Run {
  search: SearchDefinition;
  /** The request that it stands for, which may have to wait for the device's position. */
  resolve: () => Promise<Search | undefined>;
}

function without({ recent, saved }: Searches, ids: string[]): Searches {
  const isKept = ({ id }: { id: string }): boolean => !ids.includes(id);
  return { recent: recent.filter(isKept), saved: saved.filter(isKept) };
}

export function useSearches(): UseQueryResult<Searches> {
  const api = useApi();
  const deleting = useUnsent<string>(DELETING);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api.call(routes.list, { signal }),
    select: (searches) => without(searches, deleting),
  });
}

/** Counts the matches afresh, since the results on screen may be cached or still on their way. */
export function useRecordRun(): (run: Run) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'search-runs' },
    async mutationFn({ search, resolve }: Run) {
      const request = await resolve();
      if (!request) return;
      const found = await api.call(searchRoutes.search, { body: { ...request, limit: 1 } });
      const count = (found.total ?? 0) + Number(found.totalIsCapped);
      await api.call(routes.recordRun, { body: { search, count } });
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}

export function useSaveSearch(): UseMutationResult<unknown, Error, Saving> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }) => api.call(routes.save, { params: { id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** The search goes from the list at once, and comes back if the server does not delete it. */
export function useDeleteSearch(onError: (error: Error) => void): (id: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DELETING,
    mutationFn: (id: string) => api.call(routes.remove, { params: { id } }),
    async onSuccess(_, id) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Searches>(queryKey, (before) => before && without(before, [id]));
    },
    onError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
