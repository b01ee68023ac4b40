import { NotificationSettings } from '@/features/notifications';
import { SettingsScreen } from '@/features/settings';

export default function SettingsRoute() {
  return (
    <SettingsScreen>
      <NotificationSettings />
    </SettingsScreen>
  );
}
