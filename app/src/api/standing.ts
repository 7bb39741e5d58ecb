import type { RouteInput } from '@leads/contract/api/route';
import { standingRoutes } from '@leads/contract/standing/routes';
import type { ProjectStanding } from '@leads/contract/standing/standing';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';
import { refetchTopics } from './sync';

type Correction = RouteInput<typeof standingRoutes.correct>['body'];

export function useProjectStanding(id: string): UseQueryResult<ProjectStanding> {
  const api = useApi();
  return useQuery({
    queryKey: ['brands', 'projects', id],
    queryFn: ({ signal }) => api.call(standingRoutes.ofProject, { params: { id }, signal }),
    ...savedOnDevice,
  });
}

export function useCorrectStanding(id: string): UseMutationResult<unknown, Error, Correction> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Correction) => api.call(standingRoutes.correct, { params: { id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['brands', 'projects', id] }),
    onSettled: () => refetchTopics(queryClient, ['brands']),
  });
}
