import { tapTarget, type TapTarget } from '@leads/contract/notifications/message';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePushes } from '../../api/notifications';
import { useMarkRead } from '../../api/shares';
import { notifier } from '../../platform/notifier';
import { showToast } from '../../ui/toast';
import { linkTo } from '../navigation/links';

function goTo({ targetType, targetId }: TapTarget): void {
  if (targetType === 'today') {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  } else {
    router.push(linkTo(targetType, targetId));
  }
}

/** Shows pushes and follows taps. It is mounted behind the sign-in, so a tap waits for that. */
export function useNotifications(): void {
  const markRead = useMarkRead().mutate;

  function open(data: unknown): void {
    const target = tapTarget.safeParse(data).data;
    if (target) goTo(target);
    if (target?.shareId) markRead(target.shareId);
  }

  usePushes((push) =>
    // Chrome on Android grants the permission, and then refuses to show a page's notifications.
    notifier.show(push).catch(() => {
      showToast(`${push.title}\n${push.body}`, { label: 'Open', onPress: () => open(push.data) });
    }),
  );
  const onTap = useEffectEvent(open);
  useEffect(() => notifier.watchTaps((data) => onTap(data)), []);
}
