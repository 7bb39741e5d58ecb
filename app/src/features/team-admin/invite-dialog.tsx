import { zodResolver } from '@hookform/resolvers/zod';
import { teamRoutes } from '@leads/contract/team/routes';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useInvite } from '../../api/members';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Form } from '../accounts/form';
import { CredentialField } from '../accounts/form-fields';
import { useSubmit } from '../accounts/use-submit';
import { LinkDialog } from './link-dialog';

const resolver = zodResolver(teamRoutes.invite.body);

export function InviteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const invite = useInvite();
  const form = useForm({ resolver, defaultValues: { email: '', displayName: '', isAdmin: false } });
  const { field: isAdmin } = useController({ control: form.control, name: 'isAdmin' });
  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    await invite.mutateAsync({ body });
  });

  if (invite.isSuccess) {
    const { email } = invite.variables.body;
    return <LinkDialog kind="Invitation" email={email} url={invite.data.url} onClose={onClose} />;
  }
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Invite" variant="filled" busy={isBusy} onPress={submit} />
    </>
  );
  const field = { control: form.control, autoComplete: 'off', onSubmitEditing: submit } as const;
  return (
    <Sheet title="Invite a member" onClose={onClose} footer={footer}>
      <Form onSubmit={submit}>
        <Text color="quietInk" style={styles.lead}>
          An invitation holds a seat until you withdraw it.
        </Text>
        <CredentialField {...field} name="email" label="E-mail" inputMode="email" autoFocus />
        <CredentialField {...field} name="displayName" label="Name (optional)" />
        <Checkbox label="Make them an admin" checked={isAdmin.value} onChange={isAdmin.onChange} />
        {failure && <Notice tone="danger" message={failure} />}
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: space.lg } });
