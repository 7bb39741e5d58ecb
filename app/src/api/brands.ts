import type { RouteReply } from '@leads/contract/api/route';
import { brandRoutes, type Brand } from '@leads/contract/brands/routes';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';
import { refetchTopics } from './sync';

export type BrandList = RouteReply<typeof brandRoutes.list>;
export type Completions = RouteReply<typeof brandRoutes.complete>;
export type Suggestions = RouteReply<typeof brandRoutes.suggest>;
/** Without an id, it is a new one. */
export type BrandDraft = Omit<Brand, 'id'> & { id?: string };

export function useBrands(): UseQueryResult<BrandList> {
  const api = useApi();
  return useQuery({
    queryKey: ['brands', 'list'],
    queryFn: ({ signal }) => api.call(brandRoutes.list, { signal }),
    ...savedOnDevice,
  });
}

export function useCompletions(text: string): UseQueryResult<Completions> {
  const api = useApi();
  return useQuery({
    queryKey: ['completions', text],
    queryFn: ({ signal }) => api.call(brandRoutes.complete, { body: { text }, signal }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}

export function useSuggestions({
  name,
  aliases,
  sections,
}: BrandDraft): UseQueryResult<Suggestions> {
  const api = useApi();
  const body = { name, aliases, sections };
  return useQuery({
    queryKey: ['suggestions', body],
    queryFn: ({ signal }) => api.call(brandRoutes.suggest, { body, signal }),
    enabled: name !== '',
  });
}

/** Settles once the list shows the change. */
function useBrandChange<Change>(
  send: (change: Change) => Promise<unknown>,
): UseMutationResult<unknown, Error, Change> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'brands' },
    mutationFn: send,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['brands', 'list'] }),
    onSettled: () => refetchTopics(queryClient, ['brands']),
  });
}

export function useSaveBrand(): UseMutationResult<unknown, Error, BrandDraft> {
  const api = useApi();
  return useBrandChange(({ id, ...body }: BrandDraft) =>
    id
      ? api.call(brandRoutes.change, { params: { id }, body })
      : api.call(brandRoutes.add, { body }),
  );
}

export function useRemoveBrand(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useBrandChange((id: string) => api.call(brandRoutes.remove, { params: { id } }));
}
