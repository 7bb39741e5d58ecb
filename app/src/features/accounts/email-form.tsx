import { zodResolver } from '@hookform/resolvers/zod';
import { email } from '@leads/contract/accounts/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Form } from './form';
import { EmailField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(z.object({ email }));

interface Props {
  initialEmail: string;
  action: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, action, onSubmit }: Props): ReactElement {
  const form = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { submit, isBusy, failure } = useSubmit(form, (values) => onSubmit(values.email));
  return (
    <Form onSubmit={submit}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="go"
        autoFocus
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label={action} variant="filled" busy={isBusy} onPress={submit} />
    </Form>
  );
}
