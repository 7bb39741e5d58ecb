import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ChipGroup, RemovableChip } from '../../ui/chip';
import { Field, Input } from '../../ui/text-field';
import { allOf, type Entries } from './draft';

interface Props {
  label: string;
  /** One of them. */
  noun: string;
  placeholder: string;
  value: Entries;
  error: string | undefined;
  onChange: (value: Entries) => void;
}

/** A list of short texts, typed one at a time. */
export function EntriesField({
  label,
  noun,
  placeholder,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const { taken, typed } = value;
  const add = (): void => onChange({ taken: allOf(value), typed: '' });
  return (
    <Field label={label} error={error}>
      <Input
        label={label}
        placeholder={placeholder}
        error={error}
        autoCorrect={false}
        autoComplete="off"
        submitBehavior="submit"
        value={typed}
        onChangeText={(text) => onChange({ taken, typed: text })}
        onSubmitEditing={add}
        trailing={typed.trim() !== '' && <Button label="Add" variant="plain" onPress={add} />}
      />
      {taken.length > 0 && (
        <ChipGroup label={`${label} so far`}>
          {taken.map((entry) => (
            <RemovableChip
              key={entry}
              label={entry}
              noun={noun}
              onRemove={() => onChange({ taken: taken.filter((one) => one !== entry), typed })}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}
