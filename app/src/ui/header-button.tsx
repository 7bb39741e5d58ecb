import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from './button';

/** In a narrower window, the labels of a list's header would run under the detail beside it. */
const LEAST_WIDTH_FOR_LABEL = 1200;

/** One of a screen's `actions`: with its label where there is room, and otherwise its icon alone. */
export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const hasRoom = useWindowDimensions().width >= LEAST_WIDTH_FOR_LABEL;
  return hasRoom ? <Button variant="plain" {...props} /> : <IconButton {...props} />;
}
