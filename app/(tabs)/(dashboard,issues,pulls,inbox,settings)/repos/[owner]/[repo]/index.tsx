import { RepositoryRoute } from '@/shell';

export default function RepositoryHomeRoute() {
  return <RepositoryRoute opensAt="readme" />;
}
