import { onForegroundChange } from '@/device/lifecycle';
import { linkStore } from '@/stores/link';

import { queryClient } from './client';

/** Refreshes what is on screen when the app, the forge or the token comes back. Returns the stop function. */
export function refreshOnReturn(): () => void {
  const refresh = () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  const stops = [
    onForegroundChange((inForeground) => inForeground && refresh()),
    linkStore.subscribe((link, before) => {
      if ((before.offline && !link.offline) || (before.tokenRejected && !link.tokenRejected)) refresh();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
