import { FileEditorScreen } from '@/features/files';
import { useRepositoryParams } from '@/shell';

export default function EditFileRoute() {
  return <FileEditorScreen place={useRepositoryParams().place} />;
}
