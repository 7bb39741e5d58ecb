import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { ADDRESS_CHARACTERS } from './nearby-params';

interface Props {
  address: string;
  isNotFound: boolean;
  /** There is no other way to a centre, so the box takes the focus. */
  isNeeded: boolean;
  /** With no text for the device's own location. */
  onSubmit: (address: string) => void;
}

export function AddressBox({ address, isNotFound, isNeeded, onSubmit }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState({ from: address, text: address });
  if (draft.from !== address) setDraft({ from: address, text: address });
  useEffect(() => {
    if (isNeeded) input.current?.focus();
  }, [isNeeded]);

  function submit(text: string): void {
    setDraft({ ...draft, text });
    onSubmit(text);
  }

  const error = isNotFound && draft.text === address ? 'Address not found' : undefined;
  return (
    <>
      <Input
        ref={input}
        role="searchbox"
        label="Address"
        placeholder="Address, town or ZIP code"
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        maxLength={ADDRESS_CHARACTERS}
        value={draft.text}
        error={error}
        onChangeText={(text) => setDraft({ ...draft, text })}
        onSubmitEditing={() => submit(draft.text.trim())}
        leading={<Icon glyph={MapPin} size={18} color="quietInk" />}
        trailing={
          <IconButton label="Use my location" icon={LocateFixed} onPress={() => submit('')} />
        }
      />
      {error && (
        <Text variant="detail" color="danger" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}
