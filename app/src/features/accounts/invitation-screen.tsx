import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { limits } from '@leads/contract/limits';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Entrance } from './entrance';
import { Form } from './form';
import { PasswordField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(accountRoutes.acceptInvitation.body.pick({ password: true }));

export function InvitationScreen(): ReactElement | null {
  const { token } = useLocalSearchParams();
  const { status, user } = useSession();
  if (status === 'starting') return null;

  if (typeof token !== 'string' || !token) {
    return (
      <Entrance
        title="This link is incomplete"
        lead="Open the whole link from your invitation, or ask your team's admin for a new one."
      >
        <Button label="Go to Sign in" href="/sign-in" />
      </Entrance>
    );
  }
  return (
    <Entrance
      title="Choose a password"
      lead={`You have been invited to join your team. Use at least ${limits.passwordMinCharacters} characters.`}
    >
      {user && <Notice message={`Continuing signs ${user.email} out on this device.`} />}
      <InvitationForm token={token} />
      {!user && <Button label="Already have a password? Sign in" variant="plain" href="/sign-in" />}
    </Entrance>
  );
}

function InvitationForm({ token }: { token: string }): ReactElement {
  const router = useRouter();
  const { acceptInvitation } = useSession();
  const form = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, async ({ password }) => {
    await acceptInvitation({ token, password });
    router.replace('/');
  });
  return (
    <Form onSubmit={submit}>
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        autoComplete="new-password"
        passwordRules={`minlength: ${limits.passwordMinCharacters};`}
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label="Save and sign in" variant="filled" busy={isBusy} onPress={submit} />
    </Form>
  );
}
