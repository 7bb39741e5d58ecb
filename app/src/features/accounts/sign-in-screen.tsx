import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { Redirect, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { destination } from './destination';
import { Entrance } from './entrance';
import { Form } from './form';
import { CredentialField, PasswordField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(accountRoutes.signIn.body.pick({ email: true, password: true }));

export function SignInScreen(): ReactElement | null {
  const session = useSession();
  // useLocalSearchParams decodes a second time, which would break the query inside `next`.
  const { next }: { next?: unknown } = useRoute().params ?? {};
  if (session.status === 'starting') return null;
  if (session.status !== 'signedOut') return <Redirect href={destination(next)} />;
  return (
    <Entrance title="Sign in" lead="Use the account from your team's subscription.">
      {session.ended === 'expired' && <Notice message="Your sign-in has ended. Sign in again." />}
      <SignInForm />
      <Text variant="detail" color="quietInk">
        Need an account or a new password? Ask your admin.
      </Text>
    </Entrance>
  );
}

function SignInForm(): ReactElement {
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, useSession().signIn);
  return (
    <Form onSubmit={submit}>
      <CredentialField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label="Sign in" variant="filled" busy={isBusy} onPress={submit} />
    </Form>
  );
}
