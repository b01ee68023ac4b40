import { FileEditorScreen } from '@/features/files';
import { useRepositoryParams } from '@/shell';

export default function NewFileRoute() {
  return <FileEditorScreen isNew place={useRepositoryParams().place} />;
}
