import { NO_SUBSCRIPTION_MESSAGE, type Account } from '@leads/contract/accounts/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Entrance } from './entrance';

export function NoSubscriptionScreen({ user }: { user: Account }): ReactElement {
  const { signOut, checkAccount } = useSession();
  const check = useMutation({ mutationFn: checkAccount });
  return (
    <Entrance
      title={NO_SUBSCRIPTION_MESSAGE}
      lead={`You are signed in as ${user.email}. Ask an admin at ${user.teamName} to renew it, or to free a seat for you.`}
    >
      <Button label="Sign out" variant="filled" onPress={() => void signOut()} />
      <Button label="Check again" busy={check.isPending} onPress={() => check.mutate()} />
    </Entrance>
  );
}
