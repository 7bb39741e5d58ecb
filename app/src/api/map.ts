import {
  mapRoutes,
  type MapSettings,
  type Marker,
  type MarkersRequest,
  type Viewport,
} from '@leads/contract/map/routes';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type MapSearch = Omit<MarkersRequest, 'viewport'>;

/** While the map moves, the last markers of the same search stand in. Another search's never do. */
export function useMarkers(
  search: MapSearch,
  viewport: Viewport | undefined,
): UseQueryResult<Marker[]> {
  const api = useApi();
  const subject = JSON.stringify(search);
  return useQuery({
    queryKey: ['markers', subject, viewport],
    queryFn: viewport
      ? async ({ signal }) =>
          (await api.call(mapRoutes.markers, { body: { ...search, viewport }, signal })).markers
      : skipToken,
    placeholderData: (last, query) => (query?.queryKey[1] === subject ? last : undefined),
  });
}

export function useMapSettings(): UseQueryResult<MapSettings> {
  const api = useApi();
  return useQuery({
    queryKey: ['map-settings'],
    queryFn: ({ signal }) => api.call(mapRoutes.settings, { signal }),
    ...savedOnDevice,
  });
}
