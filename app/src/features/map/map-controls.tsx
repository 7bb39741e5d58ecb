import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { radius, space, themedStyles } from '../../ui/theme';

interface Props {
  onZoom: (by: number) => void;
  onReset: () => void;
}

export function MapControls({ onZoom, onReset }: Props): ReactElement {
  return (
    <View style={useStyles().controls}>
      <IconButton label="Zoom in" icon={Plus} onPress={() => onZoom(1)} />
      <IconButton label="Zoom out" icon={Minus} onPress={() => onZoom(-1)} />
      <IconButton label="Show all results" icon={Scan} onPress={onReset} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
}));
