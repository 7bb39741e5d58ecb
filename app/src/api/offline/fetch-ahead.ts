import type { Target } from '@leads/contract/catalogue/target';
import {
  offlineRoutes,
  TARGETS_PER_REQUEST,
  type CompanyBundle,
  type ProjectBundle,
  type VersionedTarget,
} from '@leads/contract/offline/routes';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Api } from '../client';
import { byCursor } from '../paging';
import { SAVED_FOR_MS, saveAnswer } from '../query-cache';

/** An unchanged bundle is fetched again this often, so that it does not expire while in use. */
const RENEWED_AFTER_MS = SAVED_FOR_MS / 2;

type Answers = [QueryKey, unknown][];

/** Saved beside a bundle's answers. */
interface Receipt {
  version: string;
  keys: QueryKey[];
}

const receiptKey = ({ targetType, targetId }: Target): QueryKey => [
  'offline',
  targetId,
  targetType,
];
const asPages = (page: unknown): unknown => ({
  pages: [page],
  pageParams: [byCursor.initialPageParam],
});

function ofProject({ project, documents, history, standing }: ProjectBundle): Answers {
  const { id } = project;
  return [
    [['projects', id], project],
    [['projects', id, 'documents'], documents],
    [['projects', id, 'updates'], asPages(history)],
    [['brands', 'projects', id], standing],
  ];
}

function ofCompany({ company, active, past, share }: CompanyBundle): Answers {
  const { id } = company;
  return [
    [['companies', id], company],
    [['companies', id, 'projects', 'active'], asPages(active)],
    [['companies', id, 'projects', 'past'], asPages(past)],
    [['brands', 'share', id], share],
  ];
}

function isCurrent(queryClient: QueryClient, target: VersionedTarget): boolean {
  const { data, dataUpdatedAt = 0 } = queryClient.getQueryState<Receipt>(receiptKey(target)) ?? {};
  return (
    data?.version === target.version &&
    Date.now() - dataUpdatedAt < RENEWED_AFTER_MS &&
    data.keys.every((key) => queryClient.getQueryData(key) !== undefined)
  );
}

function save(queryClient: QueryClient, target: VersionedTarget, answers: Answers): void {
  for (const [key, data] of answers) {
    // One on screen keeps itself current, and may have loaded further pages.
    const query = queryClient.getQueryCache().get(hashKey(key));
    if (!query?.isActive() || query.state.data === undefined) saveAnswer(queryClient, key, data);
  }
  const receipt: Receipt = { version: target.version, keys: answers.map(([key]) => key) };
  saveAnswer(queryClient, receiptKey(target), receipt);
}

/** Saves whatever is followed and has changed, under the keys by which its screens ask for it. */
export async function fetchAhead(
  api: Api,
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<void> {
  const { items } = await api.background(offlineRoutes.versions, { signal });
  const changed = items.filter((target) => !isCurrent(queryClient, target));
  while (changed.length > 0) {
    const targets = changed.splice(0, TARGETS_PER_REQUEST);
    const reply = await api.background(offlineRoutes.bundles, { body: { targets }, signal });
    const answers = {
      project: new Map(reply.projects.map((each) => [each.project.id, ofProject(each)])),
      company: new Map(reply.companies.map((each) => [each.company.id, ofCompany(each)])),
    };
    for (const target of targets) {
      save(queryClient, target, answers[target.targetType].get(target.targetId) ?? []);
    }
  }
}
