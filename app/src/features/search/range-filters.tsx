import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../ui/checkbox';
import { Chip, ChipGroup } from '../../ui/chip';
import { DateField } from '../../ui/date-field';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import type { DraftErrors, FilterDraft } from './filter-draft';

const UPDATED_WITHIN_DAYS = [7, 30, 90];

interface Props {
  draft: FilterDraft;
  errors: DraftErrors;
  currencies: string[];
  onChange: (change: Partial<FilterDraft>) => void;
}

/** Value, bid date and recency, which only projects have. */
export function RangeFilters({ draft, errors, currencies, onChange }: Props): ReactElement {
  const amountField = (bound: 'min' | 'max', label: string, example: string): ReactElement => (
    <View style={styles.half}>
      <TextField
        label={`${label} (${draft.currency})`}
        placeholder={`e.g. ${example}`}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={24}
        value={draft[bound]}
        onChangeText={(text) => onChange({ [bound]: text })}
        error={errors[bound]}
      />
    </View>
  );
  const dateField = (bound: 'bidFrom' | 'bidTo', label: string): ReactElement => (
    <DateField
      label={label}
      value={draft[bound] ?? ''}
      onChange={(date) => onChange({ [bound]: date || undefined })}
      error={errors[bound]}
    />
  );
  return (
    <>
      <Section title="Value">
        <View style={styles.pair}>
          {amountField('min', 'Minimum', '500K')}
          {amountField('max', 'Maximum', '20M')}
        </View>
        <View style={[styles.chips, styles.options]}>
          {currencies.length > 1 && (
            <ChipGroup label="Currency">
              {currencies.map((currency) => (
                <Chip
                  key={currency}
                  label={currency}
                  selected={currency === draft.currency}
                  onPress={() => onChange({ currency })}
                />
              ))}
            </ChipGroup>
          )}
          <Checkbox
            label="Include projects with no value"
            checked={!!draft.includeUnknown}
            onChange={(checked) => onChange({ includeUnknown: checked || undefined })}
          />
        </View>
      </Section>
      <Section title="Bid date">
        <View style={styles.pair}>
          {dateField('bidFrom', 'Bids from')}
          {dateField('bidTo', 'Bids until')}
        </View>
      </Section>
      <Section title="Updated within">
        <View style={styles.chips}>
          <ChipGroup label="Updated within">
            {UPDATED_WITHIN_DAYS.map((days) => {
              const selected = days === draft.updatedWithinDays;
              return (
                <Chip
                  key={days}
                  label={`${days} days`}
                  selected={selected}
                  onPress={() => onChange({ updatedWithinDays: selected ? undefined : days })}
                />
              );
            })}
          </ChipGroup>
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingTop: space.md },
  half: { flexGrow: 1, flexBasis: 150 },
  chips: { paddingTop: space.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
