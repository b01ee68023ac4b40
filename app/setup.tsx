import { Screen } from '@/components';

export default function SetupRoute() {
  return <Screen title="Setup" />;
}
