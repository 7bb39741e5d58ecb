import type { ReactElement } from 'react';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const guide = [
  ['Find in this document', '/'],
  ['Next and previous match', 'N and P'],
  ['Next and previous page', 'J and K'],
  ['Go to page', 'G'],
  ['Zoom in and out', '+ and −'],
  ['Fit to width', '0'],
];

export function ShortcutGuide({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      {guide.map(([action, keys]) => (
        <Row key={action} trailing={<Text variant="label">{keys}</Text>}>
          <Text>{action}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
