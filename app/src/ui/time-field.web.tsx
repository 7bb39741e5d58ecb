import type { ReactElement } from 'react';
import { BrowserField } from './browser-field';
import type { TimeFieldProps } from './time-field';

export function TimeField(props: TimeFieldProps): ReactElement {
  return <BrowserField type="time" {...props} />;
}
