import type { ComponentProps, ReactElement } from 'react';
import { Button, IconButton } from './button';
import { useIsDesktop } from './layout';

/** One of a screen's `actions`: with its label on the desktop, and only its icon on a phone. */
export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return useIsDesktop() ? <Button variant="plain" {...props} /> : <IconButton {...props} />;
}
