import { sectionTest } from '@leads/contract/brands/section-choice';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompletions, useSuggestions, type BrandDraft } from '../../api/brands';
import { useSettled } from '../../ui/settled';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { sectionName } from '../standing/verdict';
import type { Entries } from './draft';
import { EntriesField } from './entries-field';
import { Offers } from './offers';

interface FieldProps<T> {
  value: T;
  error: string | undefined;
  onChange: (value: T) => void;
}

export function NameField(props: FieldProps<string> & { isNew: boolean }): ReactElement {
  const { isNew, value, error, onChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const names = useCompletions(useSettled(isTyping ? value.trim() : '')).data?.names ?? [];

  function change(name: string, isTyped: boolean): void {
    setIsTyping(isTyped);
    onChange(name);
  }

  return (
    <View>
      <TextField
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        value={value}
        error={error}
        onChangeText={(text) => change(text, true)}
      />
      {isTyping && value.trim() !== '' && (
        <Offers
          title="Named in specifications"
          offers={names
            .filter(({ name }) => name !== value.trim())
            .map(({ name, projects }) => ({ value: name, label: name, projects }))}
          onTake={(name) => change(name, false)}
        />
      )}
    </View>
  );
}

export function SectionsField(props: FieldProps<Entries> & { brand: BrandDraft }): ReactElement {
  const { brand, value, onChange } = props;
  const typed = value.typed.trim();
  const name = useSettled(brand.name);
  const completions = useCompletions(useSettled(typed));
  const suggestions = useSuggestions({ ...brand, name, aliases: [], sections: [] });
  const found = typed ? completions.data : name ? suggestions.data : undefined;
  const isTaken = sectionTest(value.taken);
  return (
    <View>
      <EntriesField
        label="Sections"
        noun="section"
        placeholder="07 55 00, 07 5 or roofing"
        {...props}
      />
      <Text variant="detail" color="quietInk" style={styles.hint}>
        A number, the start of one, or words of a title. With none, it is looked for in all of your
        team’s sections.
      </Text>
      <Offers
        title={typed ? 'Matching sections' : `Sections that name ${name}`}
        offers={(found?.sections ?? [])
          .filter((section) => !isTaken(section))
          .map(({ number, title, projects }) => ({
            value: sectionName(number),
            label: sectionName(number, title),
            projects,
          }))}
        onTake={(section) => onChange({ taken: [...value.taken, section], typed: '' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: space.xs } });
