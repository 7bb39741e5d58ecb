import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../api/online';
import { Button } from '../../ui/button';

interface Props {
  isMap: boolean;
  onChange: (isMap: boolean) => void;
}

/** Named for the view that it leads to. */
export function ViewSwitch({ isMap, onChange }: Props): ReactElement {
  return (
    <Button
      label={isMap ? 'List' : 'Map'}
      icon={isMap ? List : Map}
      variant="plain"
      disabled={!useIsOnline()}
      onPress={() => onChange(!isMap)}
    />
  );
}
