import type { Member } from '@leads/contract/team/routes';
import type { ReactElement } from 'react';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { formatRelativeInstant } from '../../ui/format/time';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';

interface Props {
  member: Member;
  onManage?: (id: string) => void;
}

export function MemberRow({ member, onManage }: Props): ReactElement {
  const today = useToday();
  const { id, displayName, email, isAdmin, usesSingleSignOn, lastAdminReset: reset } = member;
  const isMe = useUser().id === id;
  const trailing = (
    <>
      {isAdmin && (
        <Text variant="heading" color="quietInk">
          Admin
        </Text>
      )}
      {onManage && (
        <Button
          label="Manage"
          aria-label={`Manage ${displayName}`}
          variant="plain"
          onPress={() => onManage(id)}
        />
      )}
    </>
  );
  return (
    <Row trailing={trailing}>
      <Text variant="name">{isMe ? `${displayName} (you)` : displayName}</Text>
      <Text variant="detail" color="quietInk" selectable>
        {usesSingleSignOn ? `${email} · Company sign-in` : email}
      </Text>
      {reset && (
        <Text variant="detail" color="warning">
          Password reset with a link from {reset.adminName} (
          {formatRelativeInstant(reset.at, today)})
        </Text>
      )}
    </Row>
  );
}
