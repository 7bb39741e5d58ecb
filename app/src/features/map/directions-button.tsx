import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { directionsUrl, type Destination } from './directions';

interface Props {
  to: Destination;
  variant?: 'plain';
}

export function DirectionsButton({ to, variant }: Props): ReactElement | null {
  const url = directionsUrl(to, Platform.OS);
  return url ? <Button label="Directions" icon={Navigation} variant={variant} url={url} /> : null;
}
