import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { errorMessage } from '../../api/errors';

interface Submission {
  submit: () => void;
  isBusy: boolean;
  /** Why the server refused, or could not be asked. */
  failure: string | undefined;
}

export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
): Submission {
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      form.setError('root', { message: errorMessage(error) });
    }
  });
  return {
    submit: () => void (isSubmitting || submit()),
    isBusy: isSubmitting,
    failure: errors.root?.message,
  };
}
