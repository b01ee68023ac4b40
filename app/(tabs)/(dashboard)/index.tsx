import { router } from 'expo-router';

import { DashboardScreen } from '@/features/dashboard';

export default function DashboardRoute() {
  return <DashboardScreen onOpenList={(list) => router.navigate(`/${list}`)} />;
}
