import type { Participant } from '@leads/contract/catalogue/records';
import { role, tradeLabels, type Role } from '@leads/contract/catalogue/vocabulary';
import { formatDate } from '@leads/contract/dates/calendar';
import { fold } from '@leads/contract/text/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { size, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { Touchable } from '../../ui/touchable';
import { ContactLine } from '../contacts/contact-line';
import { linkTo } from '../navigation/links';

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
  const styles = useStyles();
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
        <Member key={`${member.company.id}/${member.contact?.id}`} {...member} />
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

function Member({ company, contact, interestedSince }: Participant): ReactElement {
  const today = useToday();
  const styles = useStyles();
  const since = interestedSince && `Interested since ${formatDate(interestedSince, today)}`;
  const details = joinFacts(formatTown(company), since);
  return (
    <View style={styles.member}>
      <Touchable href={linkTo('company', company.id)} style={styles.firm}>
        <View style={styles.lines}>
          <Text variant="name">{company.name}</Text>
          {!!details && (
            <Text variant="detail" color="quietInk">
              {details}
            </Text>
          )}
        </View>
        <Icon glyph={ChevronRight} size={16} color="quietInk" />
      </Touchable>
      {contact && <ContactLine contact={contact} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  filter: { marginTop: space.md, marginBottom: space.xs },
  member: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  firm: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  lines: { flex: 1 },
}));
