import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLeaveModalFor } from '@/components';
import { notifier } from '@/device/notifier';
import { onInboxNews } from '@/poll/poll';
import { pollWhileOpen } from '@/poll/schedule';
import { refreshInbox } from '@/queries/inboxLists';

/** For the signed-in account: polls while the app is open, and opens what a tapped notification is about. */
export function useNotifications(serverId: string | undefined): void {
  const navigation = useNavigationContainerRef();
  const leaveModalFor = useLeaveModalFor();
  const open = useEffectEvent((deepLink: string) => {
    const isInModal = navigation.getRootState().routes[0]?.state?.routes.at(-1)?.name === '(modals)';
    if (!deepLink.startsWith('/repos/'))
      router[isInModal && deepLink !== '/token' ? 'dismissTo' : 'navigate'](deepLink as Href);
    else if (isInModal) leaveModalFor(deepLink);
    else router.push(deepLink as Href);
  });

  useEffect(() => {
    if (!serverId) return;
    const stops = [pollWhileOpen(), onInboxNews(() => void refreshInbox())];
    // On a cold start the navigators above this one are ready only after this effect.
    const timer = setTimeout(() => stops.push(notifier.onTap((deepLink) => open(deepLink))));
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [serverId]);
}
