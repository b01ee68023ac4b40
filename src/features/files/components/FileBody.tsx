import File from 'lucide-react-native/icons/file';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import { EmptyBody, openInBrowserAction, openTarget } from '@/components';
import { CodeView, HtmlFrame } from '@/components/frame';
import { shortSha } from '@/domain/pull';
import { isImage, nameOf, parentOf, resolvePath, type FilePlace, type RepoFile } from '@/domain/file';
import { webPathTo } from '@/domain/target';
import { html } from '@/markup/html';
import { fileImageAddress } from '@/markup/links';
import { t } from '../strings';

interface Props {
  place: FilePlace;
  file: RepoFile;
  onRefresh: () => unknown;
}

function wordsFor(place: FilePlace, { sha, content }: RepoFile) {
  const action = { ...openInBrowserAction(webPathTo({ type: 'file', ...place })), label: t('openPage') };
  switch (content.type) {
    case 'symlink': {
      const { target } = content;
      const path = target.startsWith('/') ? undefined : resolvePath(parentOf(place.path), target);
      return {
        icon: FileSymlink,
        title: t('symlink'),
        detail: t('symlinkDetail', { target }),
        action: path
          ? { label: t('openLinked'), onPress: () => openTarget({ type: 'file', ...place, path }) }
          : undefined,
      };
    }
    case 'submodule':
      return { icon: FolderGit, title: t('submodule'), detail: t('submoduleDetail', { sha: shortSha(sha) }) };
    case 'lfs':
      return { title: t('lfs'), detail: t('lfsDetail'), action };
    case 'binary':
    case 'tooLarge':
      return { title: t(content.type), action };
    case 'utf16':
      return { title: t('utf16'), detail: t('notUtf8'), action };
    default:
      return { title: t('emptyFile') };
  }
}

export function FileBody({ place, file, onRefresh }: Props) {
  const { repo, path, ref } = place;
  const { sha, content } = file;
  const text = 'text' in content ? content.text : '';

  if (content.type === 'image' || (text && isImage(path))) {
    // The hash keeps an older picture of the same name from being shown.
    const address = `${fileImageAddress(repo, path, ref)}#${sha}`;
    const picture = () => html`<img data-image="${address}" alt="${nameOf(path)}" />`;
    return (
      <HtmlFrame
        title={path}
        blocks={[{ key: 'picture', version: sha, html: picture }]}
        css="main{padding-top:16px;text-align:center}"
        onRefresh={onRefresh}
      />
    );
  }
  if (text) return <CodeView text={text} path={path} onRefresh={onRefresh} />;
  return <EmptyBody icon={File} {...wordsFor(place, file)} onRefresh={onRefresh} />;
}
