import type { ReactElement } from 'react';
import { BrowserField } from './browser-field';
import type { DateFieldProps } from './date-field';

export function DateField(props: DateFieldProps): ReactElement {
  return <BrowserField type="date" max="9999-12-31" {...props} />;
}
