import { Screen } from '@/components';

export default function PullsRoute() {
  return <Screen title="Pull requests" root />;
}
