import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { limits } from '@leads/contract/limits';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAdminResets, useChangePassword } from '../../api/passwords';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { formatRelativeInstant } from '../../ui/format/time';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useToday } from '../../ui/today';
import { Form } from './form';
import { NewPasswordField, PasswordField } from './form-fields';
import { useSubmit } from './use-submit';

const resolver = zodResolver(accountRoutes.changePassword.body);

export function PasswordSettings(): ReactElement {
  const { hasPassword } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        trailing={hasPassword && <Button label="Change password" onPress={() => setIsOpen(true)} />}
      >
        <Text variant="detail" color="quietInk">
          Signs in with
        </Text>
        <Text>{hasPassword ? 'A password' : 'A company account'}</Text>
      </Row>
      <AdminResets />
      {isOpen && <ChangePassword onClose={() => setIsOpen(false)} />}
    </>
  );
}

function AdminResets(): ReactElement[] | undefined {
  const today = useToday();
  return useAdminResets().data?.map(({ adminName, at }) => (
    <View key={at} style={styles.below}>
      <Notice
        tone="warning"
        message={`Your password was reset with a link that ${adminName} made (${formatRelativeInstant(at, today)}). If you did not use it yourself, tell whoever runs this service.`}
      />
    </View>
  ));
}

function ChangePassword({ onClose }: { onClose: () => void }): ReactElement {
  const changePassword = useChangePassword();
  const form = useForm({ resolver, defaultValues: { password: '', newPassword: '' } });
  const { submit, isBusy, failure } = useSubmit(form, async (values) => {
    await changePassword(values);
    onClose();
    showToast('Your password is changed');
  });
  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Save password" variant="filled" busy={isBusy} onPress={submit} />
        </>
      }
    >
      <Form onSubmit={submit}>
        <Text color="quietInk" style={styles.below}>
          Use at least {limits.passwordMinCharacters} characters. This signs you out on your other
          devices.
        </Text>
        <PasswordField
          control={form.control}
          name="password"
          label="Current password"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submit} />
        {failure && <Notice tone="danger" message={failure} />}
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({ below: { marginTop: space.lg } });
