import { useQueryClient } from '@tanstack/react-query';
import { useRouter, useSegments } from 'expo-router';
import { useCallback } from 'react';
import { useRecordRun } from '../../api/saved-searches';
import { locateDevice } from '../../platform/location';
import { toParams } from '../search/search-params';
import { isBlank, toSearch, type SearchState } from '../search/search-state';
import { toDefinition } from './definition';

type OnSearch = (state: SearchState) => void;

/** Puts a search among the recent ones. */
export function useRemember(): OnSearch {
  const record = useRecordRun();
  return useCallback(
    (state) => {
      if (isBlank(state)) return;
      record({
        search: toDefinition(state),
        async resolve() {
          const here = state.nearMe && (await locateDevice());
          return toSearch(state, typeof here === 'object' ? here : undefined);
        },
      });
    },
    [record],
  );
}

/** As `useRemember`, and the results are fetched anew to agree with the count. */
export function useSubmitSearch(): OnSearch {
  const queryClient = useQueryClient();
  const remember = useRemember();
  return (state) => {
    void queryClient.invalidateQueries({ queryKey: ['search'] });
    remember(state);
  };
}

/** Shows a search on the Search tab, from there or from a screen above it. */
export function useRerun(): OnSearch {
  const router = useRouter();
  const [, group]: string[] = useSegments();
  const submit = useSubmitSearch();
  return (state) => {
    submit(state);
    const given = Object.entries(toParams(state)).filter(([, value]) => value !== undefined);
    const href = { pathname: '/search', params: Object.fromEntries(given) };
    if (group === '(tabs)') router.navigate(href);
    else router.dismissTo(href);
  };
}
