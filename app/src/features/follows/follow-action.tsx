import type { TargetSummary } from '@leads/contract/catalogue/target';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { errorMessage, hasCode } from '../../api/errors';
import { useFollowing } from '../../api/follows';
import { Action } from '../../ui/action-bar';
import { showToast } from '../../ui/toast';

function explain(error: Error): void {
  if (hasCode(error, 'cancelled')) return;
  const manage = { label: 'Manage', onPress: () => router.push('/following') };
  showToast(errorMessage(error), hasCode(error, 'limit_reached') ? manage : undefined);
}

export function FollowAction({ target }: { target: TargetSummary }): ReactElement {
  const [isFollowed, setFollowed] = useFollowing(target, explain);
  return (
    <Action
      label={isFollowed ? 'Following' : 'Follow'}
      icon={Star}
      isOn={isFollowed}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}
