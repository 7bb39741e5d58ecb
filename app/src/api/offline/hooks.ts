import type { ProjectDocument } from '@leads/contract/documents/document';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useApi, useDocumentCache } from '../session';
import { RETRY_MS, type CacheState } from './document-cache';
import { fetchAhead } from './fetch-ahead';
import { isSameFile } from './shelf';

export function useCacheState(): CacheState {
  const cache = useDocumentCache();
  return useSyncExternalStore(cache.subscribe, cache.current);
}

/** Whether the whole file is on the device. */
export function useIsSaved(document: ProjectDocument): boolean {
  const cache = useDocumentCache();
  return useSyncExternalStore(
    cache.subscribe,
    () =>
      !!cache.current().cached?.some((each) => each.hasFile && isSameFile(each.document, document)),
  );
}

/** A query under `follows`, so that it runs again whenever they or anything followed changes. */
export function useFetchAhead(): void {
  const api = useApi();
  useQuery({
    queryKey: ['follows', 'ahead'],
    queryFn: ({ client, signal }) => fetchAhead(api, client, signal).then(() => null),
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
}

/** Goes on with downloads at launch, and on a return to the foreground or to the network. */
export function useDownloads(): void {
  const cache = useDocumentCache();
  useEffect(() => {
    const resumeIf = (isBack: boolean): void => void (isBack && cache.resume());
    const stops = [focusManager.subscribe(resumeIf), onlineManager.subscribe(resumeIf)];
    resumeIf(true);
    return () => stops.forEach((stop) => stop());
  }, [cache]);
}
