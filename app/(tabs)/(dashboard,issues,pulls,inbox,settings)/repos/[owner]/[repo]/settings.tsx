import { RepositorySettingsScreen } from '@/features/repositories';
import { useRepositoryParams } from '@/shell';

export default function RepositorySettingsRoute() {
  return <RepositorySettingsScreen repo={useRepositoryParams().repo} />;
}
