import type { ReactElement } from 'react';
import { space } from '../../ui/theme';
import type { FormProps } from './form';

/** A real form element, which is what password managers look for, fill and submit. */
export function Form({ onSubmit, children }: FormProps): ReactElement {
  return (
    <form
      method="post"
      noValidate
      style={{ display: 'flex', flexDirection: 'column', gap: space.lg }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
    </form>
  );
}
