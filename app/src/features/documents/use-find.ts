import type { ProjectDocument } from '@leads/contract/documents/document';
import { highlightRectangles } from '@leads/contract/documents/highlights';
import { findPhrase, parsePhrase } from '@leads/contract/text/phrase';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { HitPosition } from '../../../viewer/bridge';
import { useMatchingPages, useWordsOfPages } from '../../api/documents';
import { countHits, hitBeside, hitFrom, hitNumber, type Direction } from './hit-order';
import type { Place } from './place';
import type { Viewer } from './use-viewer';

export interface Find {
  query: string;
  isLoading: boolean;
  /** Undefined while there is no answer. */
  total: number | undefined;
  /** Undefined on a page without hits that was opened by its address. */
  number: number | undefined;
  failure: { message: string; retry: () => void } | undefined;
  search(query: string): void;
  step(direction: Direction): void;
}

interface Search {
  sentTo: Place;
  query: string;
  fromPage: number;
  /** A page that was asked for by number is not left for a hit elsewhere. */
  staysOnPage: boolean;
  steppedTo?: HitPosition;
}

function searchAt(sentTo: Place): Search {
  const { query = '', page } = sentTo;
  return { sentTo, query, fromPage: page ?? 1, staysOnPage: page !== undefined };
}

/** Finds a phrase in the open document, has the viewer mark it, and steps from hit to hit. */
export function useFind(document: ProjectDocument, sentTo: Place, viewer: Viewer): Find {
  const [search, setSearch] = useState(() => searchAt(sentTo));
  if (search.sentTo !== sentTo) setSearch(searchAt(sentTo));
  const { query } = search;
  const { send, pageCount, firstVisible, lastVisible } = viewer;

  const matching = useMatchingPages(document, query);
  const matches = useMemo(() => matching.data?.pages ?? [], [matching.data]);
  const current = useMemo(() => {
    if (search.steppedTo) return search.steppedTo;
    const first = hitFrom(matches, search.fromPage, 'next');
    return search.staysOnPage && first?.page !== search.fromPage ? undefined : first;
  }, [matches, search]);

  const upcoming = current && hitFrom(matches, current.page + 1, 'next');
  const isNeeded = (page: number): boolean =>
    (page >= firstVisible - 1 && page <= lastVisible + 1) ||
    page === current?.page ||
    page === upcoming?.page;
  const words = useWordsOfPages(document, matches.map(({ page }) => page).filter(isNeeded));

  const asPrefix = matching.data?.asPrefix;
  const pages = useMemo(() => {
    const phrase = parsePhrase(query, { asPrefix });
    return words.loaded.map((loaded) => ({
      page: loaded.page,
      hits: highlightRectangles(loaded, findPhrase(loaded.text, phrase)),
    }));
  }, [words.loaded, query, asPrefix]);

  useEffect(() => {
    if (pageCount) send({ type: 'highlight', pages, current });
  }, [pageCount, pages, current, send]);

  const revealed = useRef<HitPosition>(undefined);
  useEffect(() => {
    const hits = pages.find(({ page }) => page === current?.page)?.hits;
    if (!pageCount || !current || !hits || revealed.current === current) return;
    revealed.current = current;
    send({ type: 'reveal', page: current.page, rectangles: hits[current.index] ?? [] });
  }, [pageCount, pages, current, send]);

  const isInView = !!current && current.page >= firstVisible && current.page <= lastVisible;
  const seen = useRef<HitPosition>(undefined);
  useEffect(() => {
    if (isInView) seen.current = current;
  }, [isInView, current]);

  function step(direction: Direction): void {
    const hasScrolledAway = !isInView && seen.current === current;
    const steppedTo =
      current && !hasScrolledAway
        ? hitBeside(matches, current, direction)
        : hitFrom(matches, viewer.page, direction);
    setSearch({ ...search, steppedTo });
  }

  const failed = matching.isError && !matching.data ? matching : words.failed;
  return {
    query,
    isLoading: matching.isLoading,
    total: matching.data && countHits(matches),
    number: current && hitNumber(matches, current),
    failure: failed?.error
      ? { message: failed.error.message, retry: () => void failed.refetch() }
      : undefined,
    search: (text) => setSearch({ sentTo, query: text, fromPage: viewer.page, staysOnPage: false }),
    step,
  };
}
