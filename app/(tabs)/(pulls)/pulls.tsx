import { ItemListRoute } from '@/shell';

export default function PullsRoute() {
  return <ItemListRoute kind="pull" />;
}
