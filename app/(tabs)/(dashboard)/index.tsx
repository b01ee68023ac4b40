import { router } from 'expo-router';

import { DashboardScreen } from '@/features/dashboard';
import { showUnread } from '@/features/inbox';
import { PermissionCard } from '@/features/notifications';
import { showAllOpen } from '@/features/triage';

function openList(list: string) {
  if (list === 'inbox') showUnread();
  else showAllOpen(list === 'pulls' ? 'pull' : 'issue');
  router.navigate(`/${list}`);
}

export default function DashboardRoute() {
  return (
    <DashboardScreen onOpenList={openList}>
      <PermissionCard />
    </DashboardScreen>
  );
}
