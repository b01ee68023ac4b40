import { Screen } from '@/components';

export default function SettingsRoute() {
  return <Screen title="Settings" root />;
}
