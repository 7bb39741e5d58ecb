import type { Route } from '@leads/contract/api/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '../platform/save-file';
import { useApi } from './session';
import type { CallOptions } from './transport';

export type FileRoute = Route & { download: string };

/** Fetches a route's file, and hands it to the share sheet or the browser's downloads. */
export function useExport<R extends FileRoute>(
  route: R,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, { name: string; input: CallOptions<R> }> {
  const api = useApi();
  return useMutation({
    async mutationFn({ name, input }) {
      const content: unknown = await api.call(route, input);
      const bytes = new Uint8Array(content as ArrayBuffer);
      await saveFile({ name, mediaType: route.download, bytes });
    },
    onError,
  });
}
