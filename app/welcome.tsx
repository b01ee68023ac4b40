import { Screen } from '@/components';

export default function WelcomeRoute() {
  return <Screen title="Welcome" root />;
}
