import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import type { OpenedNotification } from '@/services/notifications';
import { getServices } from '@/services/registry';

import { useMarkNotificationRead } from './use-notifications';

export function useOpenNotification(): (notification: OpenedNotification) => void {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useMarkNotificationRead();
  return ({ id, link }) => {
    markRead(id);
    linkTo(link);
  };
}

/** Opens the screen of each system notification that is tapped, including the one that started the app. */
export function useSystemNotificationTaps(): void {
  const container = use(NavigationContainerRefContext);
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => {
    let removeListener: (() => void) | undefined;
    const listenToTaps = () => {
      removeListener = getServices().notifications.addOpenListener((notification) =>
        openNotification(notification),
      );
    };
    // On a cold start this effect runs before the navigator accepts actions.
    if (container?.isReady()) listenToTaps();
    const removeReadyListener = container?.addListener('ready', () => removeListener ?? listenToTaps());
    return () => {
      removeReadyListener?.();
      removeListener?.();
    };
  }, [container]);
}
