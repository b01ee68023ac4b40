import { Screen } from '@/components';

export default function InboxRoute() {
  return <Screen title="Inbox" root />;
}
