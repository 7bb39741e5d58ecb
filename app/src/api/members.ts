import type { Route, RouteInput, RouteReply } from '@leads/contract/api/route';
import { teamRoutes } from '@leads/contract/team/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type Roster = RouteReply<typeof teamRoutes.members>;

type Change<R extends Route> = UseMutationResult<RouteReply<R>, Error, RouteInput<R>>;

export function useRoster(): UseQueryResult<Roster> {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'members'],
    queryFn: ({ signal }) => api.call(teamRoutes.members, { signal }),
    ...savedOnDevice,
  });
}

function useTeamChange<R extends Route>(route: R): Change<R> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api.call(route, input),
    // After a refusal too: it may come of another admin's change.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['team'] }),
  });
}

export function useInvite(): Change<typeof teamRoutes.invite> {
  return useTeamChange(teamRoutes.invite);
}

export function useChangeMember(): Change<typeof teamRoutes.changeMember> {
  return useTeamChange(teamRoutes.changeMember);
}

export function useResetMember(): Change<typeof teamRoutes.resetPassword> {
  return useTeamChange(teamRoutes.resetPassword);
}
