import type { ReactElement } from 'react';
import { Row } from './row';
import { Text } from './text';

/** Stands in for the rows of a section that has none. */
export function Blank({ message }: { message: string }): ReactElement {
  return (
    <Row>
      <Text color="quietInk">{message}</Text>
    </Row>
  );
}
