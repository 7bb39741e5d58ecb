import type { TargetSummary } from '@leads/contract/catalogue/target';
import { followRoutes, type Follow } from '@leads/contract/follows/routes';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

const KEY = ['follows'];

interface Change {
  target: TargetSummary;
  isFollowed: boolean;
}

function isSame(a: TargetSummary, b: TargetSummary): boolean {
  return a.kind === b.kind && a.id === b.id;
}

function applied(follows: Follow[], { target, isFollowed }: Change): Follow[] {
  const others = follows.filter((follow) => !isSame(follow.target, target));
  if (!isFollowed) return others;
  const createdAt = new Date().toISOString();
  return [{ targetType: target.kind, targetId: target.id, createdAt, target }, ...others];
}

/** Everything followed, newest first. */
export function useFollows(): UseQueryResult<Follow[]> {
  const api = useApi();
  return useQuery({
    queryKey: KEY,
    queryFn: async ({ signal }) => (await api.call(followRoutes.list, { signal })).items,
    ...savedOnDevice,
  });
}

/** A change shows while it is being sent, so a failure has nothing to undo. */
export function useFollowing(
  target: TargetSummary,
  onError: (error: Error) => void,
): [isFollowed: boolean, setFollowed: (isFollowed: boolean) => void] {
  const api = useApi();
  const queryClient = useQueryClient();
  const follows = useFollows().data ?? [];
  const unsent = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  const { mutate } = useMutation({
    mutationKey: KEY,
    // Quick taps reach the server in the order that they were made.
    scope: { id: 'follows' },
    mutationFn: ({ target: { kind, id }, isFollowed }: Change) =>
      api.call(isFollowed ? followRoutes.follow : followRoutes.unfollow, {
        params: { targetType: kind, targetId: id },
      }),
    async onSuccess(_, change) {
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData<Follow[]>(KEY, (before = []) => applied(before, change));
      for (const queryKey of [KEY, ['feed']]) void queryClient.invalidateQueries({ queryKey });
    },
    onError,
  });

  const latest = unsent.filter((change) => isSame(change.target, target)).at(-1);
  return [
    latest?.isFollowed ?? follows.some((follow) => isSame(follow.target, target)),
    (isFollowed) => mutate({ target, isFollowed }),
  ];
}
