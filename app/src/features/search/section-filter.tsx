import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { ReactElement } from 'react';
import { useCompletions } from '../../api/brands';
import { Chip, ChipGroup, RemovableChip } from '../../ui/chip';
import { useSettled } from '../../ui/settled';
import { TextField } from '../../ui/text-field';
import { withTypedSection, type FilterDraft } from './filter-draft';
import { sectionLabel } from './filter-summary';

const SUGGESTIONS = 6;

interface Props {
  draft: FilterDraft;
  error: string | undefined;
  onChange: (change: Partial<FilterDraft>) => void;
}

/** A typed number counts as it stands. Words of a title are turned into numbers by choosing. */
export function SectionFilter({ draft, error, onChange }: Props): ReactElement {
  const { section: chosen = [], sectionText } = draft;
  const typed = useSettled(sectionText.trim());
  const { data } = useCompletions(typed);
  const suggestions = (sectionText.trim() && data?.sections.slice(0, SUGGESTIONS)) || [];
  function add(text: string): void {
    const section = withTypedSection(chosen, text);
    if (section) onChange({ section, sectionText: '' });
  }
  return (
    <>
      <TextField
        label="Specification section"
        placeholder="e.g. 07 55 00, 07 5 or roofing"
        autoCorrect={false}
        maxLength={100}
        value={sectionText}
        onChangeText={(text) => onChange({ sectionText: text })}
        onSubmitEditing={() => add(sectionText)}
        error={suggestions.length > 0 ? undefined : error}
      />
      {chosen.length + suggestions.length > 0 && (
        <ChipGroup label="Sections">
          {chosen.map((prefix) => (
            <RemovableChip
              key={prefix}
              label={sectionLabel(prefix)}
              onRemove={() => onChange({ section: chosen.filter((other) => other !== prefix) })}
            />
          ))}
          {suggestions.map(({ number, title }) => (
            <Chip
              key={number}
              label={`${formatSectionNumber(number)} ${title}`}
              selected={false}
              onPress={() => add(number)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
