import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { parsePage } from './place';

interface Props {
  pageCount: number;
  onJump: (page: number) => void;
  onClose: () => void;
}

export function PageJump({ pageCount, onJump, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function jump(): void {
    const page = parsePage(text);
    if (!page || page > pageCount) return setError(`Enter a page from 1 to ${pageCount}`);
    onJump(page);
    onClose();
  }

  return (
    <Sheet
      title="Go to page"
      onClose={onClose}
      footer={<Button variant="filled" label="Go" onPress={jump} style={{ flex: 1 }} />}
    >
      <TextField
        label="Page number"
        placeholder={`1–${pageCount}`}
        inputMode="numeric"
        enterKeyHint="go"
        autoFocus
        blurOnSubmit={false}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={jump}
      />
    </Sheet>
  );
}
