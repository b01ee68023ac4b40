import { ItemRoute } from '@/shell';

export default function PullRoute() {
  return <ItemRoute kind="pull" />;
}
