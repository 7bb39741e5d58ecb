import { RETURN_PATH } from '@leads/contract/single-sign-on/routes';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { beginSingleSignOn } from '../../api/single-sign-on';
import { systemBrowser } from '../../platform/system-browser';
import { Button } from '../../ui/button';
import { EmailForm } from './email-form';
import { Entrance } from './entrance';

interface Props {
  initialEmail: string;
  /** Where to go once signed in. */
  next: string;
  onBack: () => void;
}

export function CompanySignIn({ initialEmail, next, onBack }: Props): ReactElement {
  const router = useRouter();

  async function begin(email: string): Promise<void> {
    const query = await systemBrowser.signInAt(await beginSingleSignOn(email, next));
    if (query) router.replace(RETURN_PATH + query);
  }

  return (
    <Entrance title="Company sign-in" lead="Your work e-mail leads to your company's own page.">
      <EmailForm initialEmail={initialEmail} action="Continue" onSubmit={begin} />
      <Button label="Use a password instead" variant="plain" onPress={onBack} />
    </Entrance>
  );
}
