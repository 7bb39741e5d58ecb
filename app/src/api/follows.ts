import type { TargetSummary } from '@leads/contract/catalogue/target';
import { followRoutes, type Follow } from '@leads/contract/follows/routes';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';
import { useUnsent } from './unsent';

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
  const unsent = useUnsent<Change>(KEY);
  return useQuery({
    queryKey: KEY,
    queryFn: async ({ signal }) => (await api.call(followRoutes.list, { signal })).items,
    select: (follows) => unsent.reduce(applied, follows),
    ...savedOnDevice,
  });
}

export function useIsFollowed(target: TargetSummary): boolean {
  const unsent = useUnsent<Change>(KEY);
  // A tap shows even before the list has loaded.
  const follows = useFollows().data ?? unsent.reduce(applied, []);
  return follows.some((follow) => isSame(follow.target, target));
}

export function useChangeFollow(onError: (error: Error) => void): (change: Change) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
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
  }).mutate;
}
