import type { RouteReply } from '@leads/contract/api/route';
import type { CompanyProfile, ProjectDetail } from '@leads/contract/catalogue/records';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import {
  useInfiniteQuery,
  useIsRestoring,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { savedContact } from './offline/saved-contact';
import { byCursor, itemsOf } from './paging';
import { hasFailed, savedOnDevice } from './query-cache';
import { useApi } from './session';

export type CompanyProject = RouteReply<typeof catalogueRoutes.companyProjects>['items'][number];
export type ContactDetail = RouteReply<typeof catalogueRoutes.contact>;

export function useProject(id: string): UseQueryResult<ProjectDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['projects', id],
    queryFn: ({ signal }) => api.call(catalogueRoutes.project, { params: { id }, signal }),
    ...savedOnDevice,
  });
}

export function useCompany(id: string): UseQueryResult<CompanyProfile> {
  const api = useApi();
  return useQuery({
    queryKey: ['companies', id],
    queryFn: ({ signal }) => api.call(catalogueRoutes.company, { params: { id }, signal }),
    ...savedOnDevice,
  });
}

export function useCompanyProjects(
  id: string,
  state: 'active' | 'past',
): UseInfiniteQueryResult<CompanyProject[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['companies', id, 'projects', state],
    queryFn: ({ pageParam, signal }) =>
      api.call(catalogueRoutes.companyProjects, {
        params: { id },
        query: { state, cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
    select: itemsOf<CompanyProject>,
    ...savedOnDevice,
  });
}

export function useContact(id: string): UseQueryResult<ContactDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const saved = useMemo(
    () => (isRestoring ? undefined : savedContact(queryClient, id)),
    [queryClient, id, isRestoring],
  );
  return useQuery({
    queryKey: ['contacts', id],
    initialData: () => (hasFailed(queryClient, ['contacts', id]) ? undefined : saved?.contact),
    initialDataUpdatedAt: saved?.savedAt,
    queryFn: ({ signal }) => api.call(catalogueRoutes.contact, { params: { id }, signal }),
    ...savedOnDevice,
  });
}
