import { create } from 'zustand';

import { onAccountEnd } from '@/stores/accountEnd';

import type { InboxView } from './hooks/useInboxRows';

/** The chip that is chosen. */
export const useView = create<InboxView>(() => 'unread');

/** Makes the inbox list what is unread, which is what the Dashboard counts. */
export const showUnread = () => useView.setState('unread');
onAccountEnd(showUnread);
