import { limits } from '@leads/contract/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './button';
import { Icon } from './icon';
import { Input, type InputProps } from './text-field';

interface Props extends Omit<InputProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Input
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      maxLength={limits.queryCharacters}
      placeholder={props.label}
      {...props}
      leading={<Icon glyph={Search} size={18} color="quietInk" />}
      trailing={
        props.value !== '' &&
        !props.readOnly && (
          <IconButton label="Clear search" icon={X} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
