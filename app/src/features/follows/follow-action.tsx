import type { TargetSummary } from '@leads/contract/catalogue/target';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useChangeFollow, useIsFollowed } from '../../api/follows';
import { Action } from '../../ui/action-bar';
import { explainFailure } from './failure';

export function FollowAction({ target }: { target: TargetSummary }): ReactElement {
  const isFollowed = useIsFollowed(target);
  const change = useChangeFollow(explainFailure);
  return (
    <Action
      label={isFollowed ? 'Following' : 'Follow'}
      icon={Star}
      isOn={isFollowed}
      onPress={() => change({ target, isFollowed: !isFollowed })}
    />
  );
}
