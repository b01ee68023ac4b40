import { ItemListRoute } from '@/shell';

export default function IssuesRoute() {
  return <ItemListRoute kind="issue" />;
}
