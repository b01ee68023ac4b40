import { Screen } from '@/components';

export default function IssuesRoute() {
  return <Screen title="Issues" root />;
}
