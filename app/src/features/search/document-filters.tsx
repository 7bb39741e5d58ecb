import { limits } from '@leads/contract/limits';
import {
  knownStanding,
  opportunity,
  opportunityLabels,
} from '@leads/contract/search/document-filters';
import { standingLabels } from '@leads/contract/standing/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { Chip, ChipGroup } from '../../ui/chip';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { Choices } from './choices';
import type { DraftErrors, FilterDraft } from './filter-draft';
import { brandName } from './filter-summary';
import { useHasBrand } from './has-brand';
import { SectionFilter } from './section-filter';

interface Props {
  draft: FilterDraft;
  onChange: (change: Partial<FilterDraft>) => void;
}

export function OpportunityFilter({
  draft,
  onChange,
  onNeedsBrands,
}: Props & { onNeedsBrands: () => void }): ReactElement {
  const needsBrands = useHasBrand('ours') === false;
  return (
    <Section title="Find work" note={needsBrands ? 'Add your products first' : undefined}>
      <View style={styles.body}>
        <ChipGroup label="Find work">
          {opportunity.options.map((view) => {
            const selected = view === draft.opportunity;
            return (
              <Chip
                key={view}
                label={opportunityLabels[view]}
                selected={selected}
                onPress={() =>
                  needsBrands && !selected
                    ? onNeedsBrands()
                    : onChange({ opportunity: selected ? undefined : view })
                }
              />
            );
          })}
        </ChipGroup>
      </View>
    </Section>
  );
}

export function DocumentFilters({
  draft,
  errors,
  onChange,
}: Props & { errors: DraftErrors }): ReactElement {
  const brands = useBrands().data?.items ?? [];
  return (
    <>
      <Section title="Documents">
        <View style={styles.body}>
          <TextField
            label="Contain the phrase"
            placeholder="e.g. curtain wall"
            autoCorrect={false}
            maxLength={limits.queryCharacters}
            value={draft.phrase ?? ''}
            onChangeText={(phrase) => onChange({ phrase })}
            error={errors.phrase}
          />
          <SectionFilter draft={draft} error={errors.section} onChange={onChange} />
        </View>
      </Section>
      <Choices
        title="Brand"
        options={brands.map(({ id }) => id)}
        labelOf={(id) => brandName(id, brands)}
        chosen={draft.brand}
        onChange={(brand) => onChange({ brand })}
      />
      <Choices
        title={draft.brand?.length ? 'Its standing' : 'Our standing'}
        options={brands.length > 0 ? knownStanding.options : []}
        labelOf={(standing) => standingLabels[standing]}
        chosen={draft.standing}
        onChange={(standing) => onChange({ standing })}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: space.sm, paddingTop: space.sm } });
