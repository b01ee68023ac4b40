import { CommitScreen } from '@/features/commits';
import { useRepositoryParams } from '@/shell';

export default function CommitRoute() {
  const { repo, sha } = useRepositoryParams();
  return <CommitScreen repo={repo} sha={sha} />;
}
