import { NewProjectScreen } from '@/features/projects';
import { useRepositoryParams } from '@/shell';

export default function NewProjectRoute() {
  return <NewProjectScreen repo={useRepositoryParams().repo} />;
}
