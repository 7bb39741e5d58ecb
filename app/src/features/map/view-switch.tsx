import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../api/online';
import { Button, IconButton } from '../../ui/button';

/** Any narrower, and Search's header would wrap at the first letter typed. */
const LEAST_WIDTH_FOR_LABEL = 360;

interface Props {
  isMap: boolean;
  onChange: (isMap: boolean) => void;
}

/** Named for the view that it leads to. */
export function ViewSwitch({ isMap, onChange }: Props): ReactElement {
  const hasRoom = useWindowDimensions().width >= LEAST_WIDTH_FOR_LABEL;
  const button = {
    label: isMap ? 'List' : 'Map',
    icon: isMap ? List : Map,
    disabled: !useIsOnline(),
    onPress: () => onChange(!isMap),
  };
  return hasRoom ? <Button variant="plain" {...button} /> : <IconButton {...button} />;
}
