import { NewIssueScreen } from '@/features/newIssue';
import { useRepositoryParams } from '@/shell';

export default function NewIssueRoute() {
  const { repo } = useRepositoryParams();
  return <NewIssueScreen repo={/^[\w.-]+\/[\w.-]+$/.test(repo) ? repo : undefined} />;
}
