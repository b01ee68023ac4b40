import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, Notice, openInBrowserAction, Screen, type IconAction } from '@/components';
import { shortSha } from '@/domain/pull';
import { isFailure } from '@/domain/failure';
import { joinPath, nameOf, parentOf, placeOnBranch, type FilePlace } from '@/domain/file';
import { fileDraftKey } from '@/domain/fileDraft';
import { webPathTo } from '@/domain/target';
import { branchesQuery, fileQuery, savedEntry } from '@/queries/files';
import { refreshRepository } from '@/queries/repository';
import { useHasDraft } from '@/queries/useDraft';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { space } from '@/styles';
import { FileBody } from '../components/FileBody';
import { FolderList } from '../components/FolderList';
import { newFileAction, openEditor } from '../editorRoutes';
import { useEditBlock } from '../hooks/useEditBlock';
import { t } from '../strings';

function whereIs({ repo, path, ref }: FilePlace): string {
  const version = ref && /^[\da-f]{40,64}$/.test(ref) ? shortSha(ref) : ref;
  return [version, joinPath(repo, parentOf(path))].filter(Boolean).join(' • ');
}

/** A file or a folder: a link cannot say which its path is. */
export function PathScreen({ place }: { place: FilePlace }) {
  const { repo, path, ref } = place;
  const [isKnownFolder] = useState(() => path === '' || savedEntry(place)?.kind === 'folder');
  const query = useForgeQuery({ ...fileQuery(place), enabled: !isKnownFolder });
  const editBlock = useEditBlock(place);
  const hasDraft = useHasDraft(fileDraftKey(place));
  const maySplitElsewhere = Boolean(ref) && isFailure(query.error, 'notFound');
  const branches = useForgeQuery({ ...branchesQuery(repo), enabled: maySplitElsewhere });

  const meant = maySplitElsewhere && branches.data && placeOnBranch(place, branches.data);
  if (meant) return <PathScreen place={meant} />;

  const type = isKnownFolder ? 'folder' : query.data?.content.type;
  const actions: IconAction[] = [openInBrowserAction(webPathTo({ type: 'file', ...place }))];
  const edit = { icon: Pencil, label: t('edit'), onPress: () => openEditor(place) };
  if (type === 'folder') actions.unshift({ ...newFileAction(place), ...editBlock, icon: Plus });
  if (type === 'text') actions.unshift({ ...edit, ...editBlock });
  if (type === 'notUtf8') actions.unshift({ ...edit, blockedBy: t('notUtf8') });

  return (
    <Screen
      title={nameOf(path) || t('files')}
      subtitle={whereIs(place)}
      actions={actions}
      fullWidth={type !== 'folder'}
      showsItem={type !== 'folder'}
      onRefresh={() => refreshRepository(repo)}
    >
      {hasDraft && (
        <View style={styles.notice}>
          <Notice title={t('hasDraft')} action={{ label: t('continueEditing'), onPress: edit.onPress }} />
        </View>
      )}
      {type === 'folder' ? (
        <FolderList place={place} />
      ) : (
        <Loaded query={branches.isLoading ? { ...branches, data: undefined } : query}>
          {(file) => <FileBody place={place} file={file} onRefresh={query.refetch} />}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
