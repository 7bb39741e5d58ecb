import { companyType, stage, stageLabels, tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { metersPer, radiusChoices } from '@leads/contract/geography/distance';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearch, useSearchOptions } from '../../api/search';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Question } from '../../ui/question';
import { useSettled } from '../../ui/settled';
import { Sheet } from '../../ui/sheet';
import { Choices } from './choices';
import { DocumentFilters, OpportunityFilter } from './document-filters';
import { readDraft, toDraft, type FilterDraft } from './filter-draft';
import { regionName } from './filter-summary';
import { useLocatedSearch } from './near-me';
import { PlaceFilter } from './place-filter';
import { usePlaceLookup } from './place-lookup';
import { RangeFilters } from './range-filters';
import type { SearchState } from './search-state';
import { formatTotal } from './total';

interface Props {
  state: SearchState;
  /** With the search as it then stands, or nothing if the changes were discarded. */
  onClose: (state?: SearchState) => void;
}

export function FilterSheet({ state, onClose }: Props): ReactElement {
  const { units } = useUser();
  const router = useRouter();
  const options = useSearchOptions();
  const { buildingTypes = [], regions = [], currencies = [] } = options.data ?? {};
  const [typed, setTyped] = useState(() => toDraft(state));
  const [isLeaving, setIsLeaving] = useState(false);
  function change(changed: Partial<FilterDraft>): void {
    setTyped({ ...typed, ...changed });
    setIsLeaving(false);
  }

  const usualCurrency = currencies.includes('USD') ? 'USD' : (currencies[0] ?? 'USD');
  const draft = {
    ...typed,
    currency: typed.currency ?? usualCurrency,
    radiusMeters: typed.radiusMeters ?? radiusChoices[units][2] * metersPer[units],
  };
  const place = draft.place.trim();
  const isSamePlace = place === state.placeName;
  const lookup = usePlaceLookup(isSamePlace ? '' : place);
  const centre = isSamePlace ? state.filters.near : (lookup.data ?? undefined);
  const placeName = isSamePlace ? place : lookup.data?.placeName;
  const { filters, errors } = readDraft(draft, centre);
  const { nearMe } = draft;
  const chosen =
    filters && (!place || centre) ? { ...state, filters, placeName, nearMe } : undefined;
  const { search, device } = useLocatedSearch(chosen ?? { ...state, nearMe });
  const next = device.problem ? undefined : chosen;

  const fingerprint = JSON.stringify(next ?? null);
  const hasPaused = useSettled(fingerprint) === fingerprint;
  const preview = useSearch(search, { enabled: !!next && hasPaused });
  const found = next && !preview.isPlaceholderData && preview.data;

  function obstacle(): string {
    if (lookup.isLoading) return 'Finding the place';
    if (device.problem || (place && !centre)) return 'Check the location';
    if (errors.phrase) return 'Check the phrase';
    if (errors.section) return 'Choose a section';
    if (errors.min ?? errors.max) return 'Check the value';
    return (errors.bidFrom ?? errors.bidTo) ? 'Check the bid dates' : 'Choose fewer filters';
  }

  return (
    <Sheet
      title="Filters"
      onClose={() => (next ? onClose(next) : setIsLeaving(true))}
      footer={
        isLeaving && !next ? (
          <Question
            text={`${obstacle()}. Discard your changes?`}
            no="Keep editing"
            yes="Discard"
            onNo={() => setIsLeaving(false)}
            onYes={() => onClose()}
          />
        ) : (
          <>
            <Button
              label="Clear all"
              variant="plain"
              onPress={() => setTyped(toDraft({ filters: {} }))}
            />
            <Button
              label={
                next ? `Show ${found ? formatTotal(state.kind, found) : 'results'}` : obstacle()
              }
              variant="filled"
              disabled={!next}
              onPress={() => onClose(next)}
              style={styles.apply}
            />
          </>
        )
      }
    >
      {state.kind === 'project' && (
        <OpportunityFilter
          draft={draft}
          onChange={change}
          onNeedsBrands={() => {
            onClose(next);
            router.push('/products');
          }}
        />
      )}
      <PlaceFilter
        text={draft.place}
        matchedName={placeName}
        lookup={lookup}
        nearMe={!!nearMe}
        deviceProblem={device.problem}
        radiusMeters={draft.radiusMeters}
        onChange={change}
      />
      {state.kind === 'project' ? (
        <>
          <Choices
            title="Stage"
            options={stage.options}
            labelOf={(option) => stageLabels[option]}
            chosen={draft.stage}
            onChange={(chosen) => change({ stage: chosen })}
          />
          <DocumentFilters draft={draft} errors={hasPaused ? errors : {}} onChange={change} />
          <RangeFilters
            draft={draft}
            errors={hasPaused ? errors : {}}
            currencies={currencies}
            onChange={change}
          />
        </>
      ) : (
        <Choices
          title="Company type"
          options={companyType.options}
          labelOf={(option) => tradeLabels[option]}
          chosen={draft.companyType}
          onChange={(chosen) => change({ companyType: chosen })}
        />
      )}
      <Choices
        title="Building type"
        options={buildingTypes}
        labelOf={(option) => option}
        chosen={draft.buildingType}
        onChange={(buildingType) => change({ buildingType })}
      />
      <Choices
        title="State or province"
        options={[...regions].sort((a, b) => regionName(a).localeCompare(regionName(b)))}
        labelOf={regionName}
        chosen={draft.region}
        onChange={(region) => change({ region })}
      />
      {options.isError && !options.data && (
        <Notice
          tone="danger"
          message="Building types and regions did not load."
          action={<Button label="Retry" variant="plain" onPress={() => void options.refetch()} />}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ apply: { minWidth: 200 } });
