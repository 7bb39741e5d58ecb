import type { Participant } from '@leads/contract/catalogue/records';
import { role, tradeLabels, type Role } from '@leads/contract/catalogue/vocabulary';
import { fold } from '@leads/contract/text/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { Section } from '../../ui/section';
import { Input } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { ParticipantRow } from './participant-row';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 50;
const WORTH_FILTERING = 12;

export function Participants({ participants }: { participants: Participant[] }): ReactElement {
  if (participants.length === 0) {
    return (
      <Section title="Participants">
        <Blank message="No firms are listed for this project yet." />
      </Section>
    );
  }
  return (
    <>
      {role.options.map((each) => {
        const members = participants.filter((participant) => participant.role === each);
        return members.length > 0 && <RoleGroup key={each} role={each} members={members} />;
      })}
    </>
  );
}

function RoleGroup({ role, members }: { role: Role; members: Participant[] }): ReactElement {
  const [filter, setFilter] = useState('');
  const [limit, setLimit] = useState(
    members.length < WORTH_FILTERING ? WORTH_FILTERING : SHOWN_AT_FIRST,
  );
  const isSingle = members.length === 1;
  const title = isSingle ? tradeLabels[role] : `${tradeLabels[role]}s`;
  const wanted = fold(filter);
  const matches = members.filter(({ company, contact }) =>
    fold(joinFacts(company.name, contact?.name, company.town)).includes(wanted),
  );
  const more = Math.min(matches.length - limit, SHOWN_PER_PRESS);
  return (
    <Section title={title} note={isSingle ? undefined : formatCount(members.length)}>
      {members.length >= WORTH_FILTERING && (
        <View style={styles.filter}>
          <Input
            label={`Filter ${title.toLowerCase()}`}
            placeholder="Filter by firm, person or town"
            autoCorrect={false}
            value={filter}
            onChangeText={setFilter}
          />
        </View>
      )}
      {matches.slice(0, limit).map((member) => (
        <ParticipantRow key={`${member.company.id}/${member.contact?.id}`} {...member} />
      ))}
      {matches.length === 0 && <Blank message="None match. Try fewer letters." />}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          variant="plain"
          onPress={() => setLimit(limit + more)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ filter: { marginTop: space.md, marginBottom: space.xs } });
