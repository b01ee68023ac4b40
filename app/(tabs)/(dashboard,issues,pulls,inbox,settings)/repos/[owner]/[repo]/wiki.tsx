import { WikiPageScreen } from '@/features/wiki';
import { RepositoryRoute, useRepositoryParams } from '@/shell';

export default function WikiRoute() {
  const { repo, page } = useRepositoryParams();
  return page ? <WikiPageScreen repo={repo} page={page} /> : <RepositoryRoute opensAt="wiki" />;
}
