import { PathScreen } from '@/features/files';
import { useRepositoryParams } from '@/shell';

export default function FileRoute() {
  return <PathScreen place={useRepositoryParams().place} />;
}
