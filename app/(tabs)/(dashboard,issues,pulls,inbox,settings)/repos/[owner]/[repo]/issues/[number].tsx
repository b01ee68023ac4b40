import { ItemRoute } from '@/shell';

export default function IssueRoute() {
  return <ItemRoute kind="issue" />;
}
