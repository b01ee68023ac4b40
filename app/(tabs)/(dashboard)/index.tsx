import { Screen } from '@/components';

export default function DashboardRoute() {
  return <Screen title="Dashboard" root />;
}
