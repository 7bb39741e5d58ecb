import type { Member, Subscription } from '@leads/contract/team/routes';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useRoster, type Roster } from '../../api/members';
import { Button } from '../../ui/button';
import { Fact, Facts } from '../../ui/facts';
import { formatCount, plural } from '../../ui/format/count';
import { useIsDesktop } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Page } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { InviteDialog } from './invite-dialog';
import { MemberDialog } from './member-dialog';
import { MemberRow } from './member-row';

const groups: { status: Member['status']; title: string }[] = [
  { status: 'active', title: 'Members' },
  { status: 'invited', title: 'Invited' },
  { status: 'deactivated', title: 'Deactivated' },
];

/** For admins. Seats are managed on the desktop, and never in the phone app, however wide. */
export function Members(): ReactElement {
  const canManage = useIsDesktop() && Platform.OS === 'web';
  return (
    <Page>
      <QueryView query={useRoster()}>
        {(roster) => (canManage ? <ManagedRoster {...roster} /> : <PlainRoster {...roster} />)}
      </QueryView>
    </Page>
  );
}

function PlainRoster({ items }: Roster): ReactElement {
  return (
    <>
      <MemberGroups members={items} />
      <Text variant="detail" color="quietInk" style={styles.below}>
        Members and seats are managed on the desktop.
      </Text>
    </>
  );
}

function ManagedRoster({ items, subscription }: Roster): ReactElement {
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = items.find(({ id }) => id === openId);
  const isFull = subscription.seats !== null && subscription.seatsTaken >= subscription.seats;
  return (
    <>
      <SubscriptionFacts {...subscription} />
      <View style={[styles.invite, styles.below]}>
        <Button
          label="Invite a member"
          variant="filled"
          icon={UserPlus}
          disabled={isFull}
          onPress={() => setIsInviting(true)}
        />
        {isFull && (
          <Text variant="detail" color="quietInk">
            Every seat is taken. Deactivate a member to free one.
          </Text>
        )}
      </View>
      <MemberGroups members={items} onManage={setOpenId} />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {opened && <MemberDialog member={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function SubscriptionFacts({ status, seats, seatsTaken }: Subscription): ReactElement {
  const taken = formatCount(seatsTaken);
  return (
    <Section title="Subscription">
      <Facts>
        <Fact label="Status" value={status === 'active' ? 'Active' : 'Lapsed'} figure />
        <Fact
          label="Seats taken"
          value={seats === null ? taken : `${taken} of ${formatCount(seats)}`}
          note={seats === null ? 'No limit' : `${plural(seats - seatsTaken, 'seat')} free`}
          figure
        />
      </Facts>
    </Section>
  );
}

interface GroupsProps {
  members: Member[];
  onManage?: (id: string) => void;
}

function MemberGroups({ members, onManage }: GroupsProps): ReactElement[] {
  return groups
    .map((group) => ({ ...group, rows: members.filter(({ status }) => status === group.status) }))
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <Section key={title} title={title} note={formatCount(rows.length)}>
        {rows.map((member) => (
          <MemberRow key={member.id} member={member} onManage={onManage} />
        ))}
      </Section>
    ));
}

const styles = StyleSheet.create({
  below: { marginTop: space.lg },
  invite: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
