import { useState, type ReactElement } from 'react';
import { requestPasswordReset } from '../../api/passwords';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { EmailForm } from './email-form';
import { Entrance } from './entrance';

interface Props {
  initialEmail: string;
  onBack: () => void;
}

export function ForgotPassword({ initialEmail, onBack }: Props): ReactElement {
  const [outcome, setOutcome] = useState<string>();

  async function request(email: string): Promise<void> {
    const { sendsMail } = await requestPasswordReset({ email });
    setOutcome(
      sendsMail
        ? `If ${email} has an account with a password, a link is on its way there. If nothing comes, look in your spam folder, or try company sign-in.`
        : "This service sends no mail. Ask your team's admin, or whoever runs the service, for a reset link.",
    );
  }

  return (
    <Entrance title="Forgot your password?" lead="Get a link with which to choose a new one.">
      {outcome ? (
        <Notice message={outcome} />
      ) : (
        <EmailForm initialEmail={initialEmail} action="Send me a link" onSubmit={request} />
      )}
      <Button label="Back to Sign in" variant="plain" onPress={onBack} />
    </Entrance>
  );
}
