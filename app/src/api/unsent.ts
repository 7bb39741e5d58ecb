import { useMutationState } from '@tanstack/react-query';

/**
 * The changes under this key that the server has yet to answer, oldest first. A query that lays
 * them over its answer responds at once, and has nothing to undo when one fails.
 */
export function useUnsent<Change>(mutationKey: string[]): Change[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
}
