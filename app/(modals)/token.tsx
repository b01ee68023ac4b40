import { Screen } from '@/components';

export default function TokenRoute() {
  return <Screen title="Re-enter token" hideBars />;
}
