import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" parent="/">
      <EmptyState
        icon={Signpost}
        title="There is nothing at this address"
        message="The link may be incomplete or out of date."
        action={<Button label="Go to Search" variant="filled" href="/search" />}
      />
    </Screen>
  );
}
