import File from 'lucide-react-native/icons/file';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import Folder from 'lucide-react-native/icons/folder';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import { useCallback } from 'react';
import { Card, Icon, ListGap, openTarget, PagedList, Text } from '@/components';
import { joinPath, type FileEntry, type FilePlace } from '@/domain/file';
import { folderQuery } from '@/queries/files';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { t } from '../strings';

const glyphs = { folder: Folder, file: File, symlink: FileSymlink, submodule: FolderGit };

function describe({ kind, size }: FileEntry): string {
  if (kind !== 'file') return t(kind);
  if (size < 1024) return t('bytes', { size });
  if (size < 1024 ** 2) return t('kilobytes', { size: Math.round(size / 1024) });
  return t('megabytes', { size: (size / 1024 ** 2).toFixed(1) });
}

export function FolderList({ place }: { place: FilePlace }) {
  const { repo, path, ref } = place;
  const { data = [], error, isPending, refetch } = useForgeQuery(folderQuery(place));
  const renderRow = useCallback(
    (entry: FileEntry) => (
      <Card
        leading={<Icon glyph={glyphs[entry.kind]} ink={entry.kind === 'folder' ? 'accent' : 'muted'} />}
        trailing={<Text ink="muted">{describe(entry)}</Text>}
        onPress={() => openTarget({ type: 'file', repo, ref, path: joinPath(path, entry.name) })}
      >
        <Text variant="label">{entry.name}</Text>
      </Card>
    ),
    [repo, path, ref],
  );
  return (
    <PagedList
      list={{ rows: data, loading: isPending, error, refresh: refetch }}
      keyOf={(entry) => entry.name}
      renderRow={renderRow}
      header={<ListGap />}
      empty={{ icon: Folder, title: t('noFiles') }}
    />
  );
}
