import { NO_SUBSCRIPTION_MESSAGE, type Account } from '@leads/contract/accounts/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Entrance } from './entrance';
import { SignOutButton } from './sign-out-button';

export function NoSubscriptionScreen({ user }: { user: Account }): ReactElement {
  const { checkAccount } = useSession();
  const check = useMutation({ mutationFn: checkAccount });
  return (
    <Entrance
      title={NO_SUBSCRIPTION_MESSAGE}
      lead={`You are signed in as ${user.email}. Ask an admin at ${user.teamName} to renew it, or to free a seat for you.`}
    >
      <SignOutButton variant="filled" />
      <Button label="Check again" busy={check.isPending} onPress={() => check.mutate()} />
    </Entrance>
  );
}
