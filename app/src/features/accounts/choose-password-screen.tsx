import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { limits } from '@leads/contract/limits';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useRouteParams } from '../navigation/route-params';
import { Entrance } from './entrance';
import { Form } from './form';
import { NewPasswordField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(accountRoutes.choosePassword.body.pick({ password: true }));

export function InvitationScreen(): ReactElement {
  return (
    <ChoosePassword title="Choose a password" lead="You have been invited to join your team." />
  );
}

export function ResetPasswordScreen(): ReactElement {
  return (
    <ChoosePassword
      title="Choose a new password"
      lead="This signs you out on your other devices."
    />
  );
}

function ChoosePassword({ title, lead }: { title: string; lead: string }): ReactElement | null {
  const { token } = useRouteParams<{ token?: unknown }>();
  const { status, user } = useSession();
  if (status === 'starting') return null;

  if (typeof token !== 'string' || !token) {
    return (
      <Entrance
        title="This link is incomplete"
        lead="Open the whole link that you were sent, or ask your team's admin for a new one."
      >
        <Button label="Go to Sign in" href="/sign-in" />
      </Entrance>
    );
  }
  return (
    <Entrance
      title={title}
      lead={`${lead} Use at least ${limits.passwordMinCharacters} characters.`}
    >
      {user && <Notice message={`Continuing signs ${user.email} out on this device.`} />}
      <PasswordForm token={token} />
      {!user && <Button label="Go to Sign in" variant="plain" href="/sign-in" />}
    </Entrance>
  );
}

function PasswordForm({ token }: { token: string }): ReactElement {
  const router = useRouter();
  const { choosePassword } = useSession();
  const form = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, async ({ password }) => {
    await choosePassword({ token, password });
    router.replace('/');
  });
  return (
    <Form onSubmit={submit}>
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submit} />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label="Save and sign in" variant="filled" busy={isBusy} onPress={submit} />
    </Form>
  );
}
