import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Section } from '../../ui/section';
import { Input } from '../../ui/text-field';
import { space } from '../../ui/theme';

const SHOWN_AT_FIRST = 10;

interface Props<T> {
  title: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  chosen: T[] | undefined;
  onChange: (chosen: T[]) => void;
}

/** Any number of some options. A long list starts folded, and opens in alphabetical order. */
export function Choices<T extends string>({
  title,
  options,
  labelOf,
  chosen = [],
  onChange,
}: Props<T>): ReactElement | null {
  const [narrowing, setNarrowing] = useState<string>();
  const all = [...new Set([...options, ...chosen])];
  if (all.length === 0) return null;
  const isFolded = narrowing === undefined && all.length > SHOWN_AT_FIRST + 2;
  const shown = all.filter(
    (option, index) =>
      chosen.includes(option) ||
      (isFolded
        ? index < SHOWN_AT_FIRST
        : labelOf(option)
            .toLowerCase()
            .includes(narrowing?.trim().toLowerCase() ?? '')),
  );
  if (narrowing !== undefined) shown.sort((a, b) => labelOf(a).localeCompare(labelOf(b), 'en'));
  const toggle = (option: T): void =>
    onChange(chosen.includes(option) ? chosen.filter((c) => c !== option) : [...chosen, option]);
  return (
    <Section title={title}>
      <View style={styles.body}>
        {narrowing !== undefined && (
          <Input
            label={`Find a ${title.toLowerCase()}`}
            placeholder="Type to narrow the list"
            autoFocus
            autoCorrect={false}
            value={narrowing}
            onChangeText={setNarrowing}
          />
        )}
        <ChipGroup label={title}>
          {shown.map((option) => (
            <Chip
              key={option}
              label={labelOf(option)}
              selected={chosen.includes(option)}
              onPress={() => toggle(option)}
            />
          ))}
          {isFolded && (
            <Button
              label={`Show all ${all.length}`}
              variant="plain"
              onPress={() => setNarrowing('')}
            />
          )}
        </ChipGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ body: { gap: space.sm, paddingTop: space.sm } });
