import type { Participant } from '@leads/contract/catalogue/records';
import { formatDate } from '@leads/contract/dates/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { Touchable } from '../../ui/touchable';
import { ContactLine } from '../contacts/contact-line';
import { phoneUrl } from '../contacts/urls';
import { linkTo } from '../navigation/links';

interface Props extends Participant {
  /** Leads the line below the firm's name. */
  note?: string;
}

/** A firm on a project, and whom to call there: its contact, or failing that its office. */
export function ParticipantRow({ company, contact, interestedSince, note }: Props): ReactElement {
  const today = useToday();
  const styles = useStyles();
  const since = interestedSince && `Interested since ${formatDate(interestedSince, today)}`;
  const details = joinFacts(note, formatTown(company), since);
  const officeUrl = phoneUrl(contact?.phone ?? null) ? undefined : phoneUrl(company.phone);
  return (
    <View style={styles.participant}>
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
      {officeUrl && (
        <Button
          label={company.phone ?? ''}
          aria-label={`Call the office, ${company.phone}`}
          variant="plain"
          icon={Phone}
          url={officeUrl}
          style={styles.office}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  participant: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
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
  office: { alignSelf: 'flex-start', marginLeft: -space.sm },
}));
