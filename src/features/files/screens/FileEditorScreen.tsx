import FileLock from 'lucide-react-native/icons/file-lock';
import { EmptyState, Loaded, Screen } from '@/components';
import { joinPath, nameOf, parentOf, type FilePlace } from '@/domain/file';
import { useRepository } from '@/queries/repository';
import { FileForm } from '../components/FileForm';
import { useFileDraft } from '../hooks/useFileDraft';
import { t } from '../strings';

/** Edits the file at `place`, or with `isNew` creates one in that folder. */
export function FileEditorScreen({ place, isNew = false }: { place: FilePlace; isNew?: boolean }) {
  const { repo, path } = place;
  const repositoryQuery = useRepository(repo);
  const editor = useFileDraft(place, isNew);
  // What the user typed stays within reach whatever became of the file.
  const hasText = editor.text !== undefined || Boolean(editor.draft.setAside?.length);

  return (
    <Screen
      title={isNew ? t('newFile') : nameOf(path)}
      subtitle={joinPath(repo, isNew ? path : parentOf(path))}
    >
      {hasText ? (
        <Loaded query={repositoryQuery}>
          {(repository) => <FileForm place={place} isNew={isNew} repository={repository} editor={editor} />}
        </Loaded>
      ) : (
        <Loaded query={editor.query}>{() => <EmptyState icon={FileLock} title={t('notEditable')} />}</Loaded>
      )}
    </Screen>
  );
}
