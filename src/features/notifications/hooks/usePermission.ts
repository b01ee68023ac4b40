import { useStore } from 'zustand';

import { permissionStore } from '@/poll/schedule';
import { pollStore } from '@/stores/pollState';

/** Null until known. Android would let the app ask a second time, but one refusal is taken as the answer. */
export function usePermission() {
  const { permission } = useStore(permissionStore);
  const answered = useStore(pollStore, ({ permissionPrompt }) => permissionPrompt === 'answered');
  return permission === 'askable' && answered ? 'denied' : permission;
}
