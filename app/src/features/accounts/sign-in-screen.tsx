import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { Redirect } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useRouteParams } from '../navigation/route-params';
import { CompanySignIn } from './company-sign-in';
import { destination } from './destination';
import { Entrance } from './entrance';
import { ForgotPassword } from './forgot-password';
import { Form } from './form';
import { EmailField, PasswordField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(accountRoutes.signIn.body.pick({ email: true, password: true }));

export function SignInScreen(): ReactElement | null {
  const session = useSession();
  const { next } = useRouteParams<{ next?: unknown }>();
  if (session.status === 'starting') return null;
  if (session.status !== 'signedOut') return <Redirect href={destination(next)} />;
  return <WaysIn next={destination(next)} hasExpired={session.ended === 'expired'} />;
}

/** The other ways are steps of this screen, so that the typed e-mail never goes into an address. */
function WaysIn({ next, hasExpired }: { next: string; hasExpired: boolean }): ReactElement {
  const [way, setWay] = useState<'password' | 'company' | 'forgot'>('password');
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, useSession().signIn);

  const step = { initialEmail: form.getValues('email'), onBack: () => setWay('password') };
  if (way === 'company') return <CompanySignIn {...step} next={next} />;
  if (way === 'forgot') return <ForgotPassword {...step} />;
  return (
    <Entrance title="Sign in" lead="Use the account from your team's subscription.">
      {hasExpired && <Notice message="Your sign-in has ended. Sign in again." />}
      <Form onSubmit={submit}>
        <EmailField
          control={form.control}
          name="email"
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
      <Button label="Company single sign-on" icon={Building} onPress={() => setWay('company')} />
      <Button label="Forgot password" variant="plain" onPress={() => setWay('forgot')} />
    </Entrance>
  );
}
