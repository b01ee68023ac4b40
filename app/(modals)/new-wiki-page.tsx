import { WikiEditorScreen } from '@/features/wiki';
import { useRepositoryParams } from '@/shell';

export default function NewWikiPageRoute() {
  return <WikiEditorScreen repo={useRepositoryParams().repo} />;
}
