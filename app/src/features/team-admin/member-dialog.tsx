import type { Member } from '@leads/contract/team/routes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import { useChangeMember, useInvite, useResetMember } from '../../api/members';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { LinkDialog } from './link-dialog';
import { actionsFor, type MemberAction } from './member-actions';

interface Props {
  member: Member;
  onClose: () => void;
}

export function MemberDialog({ member, onClose }: Props): ReactElement {
  const { id, email, displayName, isAdmin } = member;
  const change = useChangeMember();
  const invite = useInvite();
  const reset = useResetMember();
  const requests = [change, invite, reset];
  const error = requests.find(({ isError }) => isError)?.error;

  function run({ does }: MemberAction): void {
    for (const request of requests) request.reset();
    if (does === 'invite') invite.mutate({ body: { email, displayName, isAdmin } });
    else if (does === 'reset') reset.mutate({ params: { id } });
    else change.mutate({ params: { id }, body: does }, { onSuccess: onClose });
  }

  const link = invite.data ?? reset.data;
  if (link) {
    const kind = invite.data ? 'Invitation' : 'Reset';
    return <LinkDialog kind={kind} email={email} url={link.url} onClose={onClose} />;
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text color="quietInk" style={styles.below}>
        {email}
      </Text>
      {actionsFor(member).map((action) => (
        <Row
          key={action.label}
          trailing={
            <Button
              label={action.label}
              disabled={requests.some(({ isPending }) => isPending)}
              onPress={() => run(action)}
              style={styles.action}
            />
          }
        >
          <Text variant="detail">{action.consequence}</Text>
        </Row>
      ))}
      {error && (
        <View style={styles.below}>
          <Notice tone="danger" message={errorMessage(error)} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ below: { marginTop: space.lg }, action: { minWidth: 180 } });
