import type { ReactElement } from 'react';
import { SubscribersOnly } from '../../features/accounts/subscribers-only';
import { SignedInLayout } from '../../features/navigation/signed-in-layout';

export default function Layout(): ReactElement {
  return (
    <SubscribersOnly>
      <SignedInLayout />
    </SubscribersOnly>
  );
}
