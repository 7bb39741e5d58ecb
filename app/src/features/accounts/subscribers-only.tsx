import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useSession } from '../../api/session';
import { NoSubscriptionScreen } from './no-subscription-screen';

/** Mounts its children only for a signed-in subscriber, so nobody else's app asks for content. */
export function SubscribersOnly({ children }: PropsWithChildren): ReactElement | null {
  const session = useSession();
  switch (session.status) {
    case 'starting':
      return null;
    case 'signedOut':
      // Whoever signs in after a sign-out should not land on the last user's screen.
      return <ToSignIn comeBack={session.ended !== 'byChoice'} />;
    case 'lapsed':
      return <NoSubscriptionScreen user={session.user} />;
    case 'signedIn':
      return <Fragment key={session.user.id}>{children}</Fragment>;
  }
}

function ToSignIn({ comeBack }: { comeBack: boolean }): ReactElement {
  const [next] = useState(useUnstableGlobalHref());
  const params = comeBack && next !== '/' ? { next } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
