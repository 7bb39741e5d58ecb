import type { Teammate } from '@leads/contract/team/routes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTeammates } from '../../api/shares';
import { Checkbox } from '../../ui/checkbox';
import { QueryView } from '../../ui/query-view';
import { SearchField } from '../../ui/search-field';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { Field } from '../../ui/text-field';

/** A larger team gets a search box, so that the message stays within reach. */
const LISTED = 6;

interface Props {
  chosen: Teammate[];
  onChange: (chosen: Teammate[]) => void;
  error?: string;
}

export function TeammatePicker({ error, ...choice }: Props): ReactElement {
  return (
    <Field label="Send to" error={error}>
      <QueryView query={useTeammates()} skeleton={<Skeleton rows={2} />}>
        {(teammates) => <Choices teammates={teammates} {...choice} />}
      </QueryView>
    </Field>
  );
}

function Choices({ teammates, chosen, onChange }: Props & { teammates: Teammate[] }): ReactElement {
  const [name, setName] = useState('');
  if (teammates.length === 0) {
    return <Text color="quietInk">Nobody else is on your team yet. An admin can invite them.</Text>;
  }

  const isChosen = (teammate: Teammate): boolean => chosen.some(({ id }) => id === teammate.id);
  const matches = teammates.filter(({ displayName }) =>
    displayName.toLowerCase().includes(name.trim().toLowerCase()),
  );
  const listed = matches.slice(0, LISTED);
  const shown = teammates.filter((teammate) => listed.includes(teammate) || isChosen(teammate));
  const hidden = matches.filter((teammate) => !shown.includes(teammate)).length;
  return (
    <View role="group" aria-label="Send to">
      {teammates.length > LISTED && (
        <SearchField label="Find a teammate" value={name} onChangeText={setName} />
      )}
      {shown.map((teammate) => (
        <Checkbox
          key={teammate.id}
          label={teammate.displayName}
          checked={isChosen(teammate)}
          onChange={(checked) =>
            onChange(
              checked ? [...chosen, teammate] : chosen.filter(({ id }) => id !== teammate.id),
            )
          }
        />
      ))}
      {(hidden > 0 || matches.length === 0) && (
        <Text variant="detail" color="quietInk">
          {hidden > 0 ? `${hidden} more. Type a name to find them.` : 'No teammate has that name.'}
        </Text>
      )}
    </View>
  );
}
