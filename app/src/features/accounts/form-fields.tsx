import { limits } from '@leads/contract/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { IconButton } from '../../ui/button';
import { TextField, type InputProps } from '../../ui/text-field';

interface Props<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function CredentialField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      id={name}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: Omit<Props<Values>, 'label'>,
): ReactElement {
  return <CredentialField label="E-mail" inputMode="email" autoComplete="username" {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <CredentialField
      secureTextEntry={!isShown}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={isShown ? 'Hide password' : 'Show password'}
          icon={isShown ? EyeOff : Eye}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: Omit<Props<Values>, 'label'>,
): ReactElement {
  return (
    <PasswordField
      label="New password"
      autoComplete="new-password"
      passwordRules={`minlength: ${limits.passwordMinCharacters};`}
      {...props}
    />
  );
}
