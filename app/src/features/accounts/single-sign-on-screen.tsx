import { failureMessages } from '@leads/contract/single-sign-on/routes';
import { useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ApiError, errorMessage } from '../../api/errors';
import { useSession } from '../../api/session';
import type { SessionActions } from '../../api/session-store';
import { takeSingleSignOn } from '../../api/single-sign-on';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/theme';
import { useRouteParams } from '../navigation/route-params';
import { destination } from './destination';
import { Entrance } from './entrance';

const messages = new Map(Object.entries(failureMessages));

/** Resolves to where the user was going. */
async function finish(
  { code, failure }: Record<string, unknown>,
  signIn: SessionActions['finishSingleSignOn'],
): Promise<string> {
  const begun = await takeSingleSignOn();
  if (!begun || typeof code !== 'string') {
    const message = messages.get(String(failure)) ?? failureMessages.expired;
    throw new ApiError('wrong_credentials', message);
  }
  await signIn({ code, verifier: begun.verifier });
  return destination(begun.next);
}

/** Where the company's page sends the user back to. */
export function SingleSignOnScreen(): ReactElement {
  const answer = useRouteParams<Record<string, unknown>>();
  const router = useRouter();
  const colors = useColors();
  const { status, finishSingleSignOn } = useSession();
  const [failure, setFailure] = useState<string>();
  const hasBegun = useRef(false);

  useEffect(() => {
    if (status === 'starting' || hasBegun.current) return;
    hasBegun.current = true;
    finish(answer, finishSingleSignOn).then(
      (next) => router.dismissTo(next),
      (error: unknown) => setFailure(errorMessage(error)),
    );
  }, [status, answer, finishSingleSignOn, router]);

  return (
    <Entrance title="Company sign-in" lead={failure ? 'That did not work.' : 'Signing you in…'}>
      {failure ? (
        <>
          <Notice tone="danger" message={failure} />
          <Button
            label="Back to Sign in"
            variant="filled"
            onPress={() => router.dismissTo('/sign-in')}
          />
        </>
      ) : (
        <ActivityIndicator aria-label="Signing in" color={colors.accent} />
      )}
    </Entrance>
  );
}
