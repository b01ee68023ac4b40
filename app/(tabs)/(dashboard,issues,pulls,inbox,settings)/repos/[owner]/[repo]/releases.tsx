import { RepositoryRoute } from '@/shell';

export default function ReleasesRoute() {
  return <RepositoryRoute opensAt="releases" />;
}
