import { router, type Href } from 'expo-router';
import type { FilePlace } from '@/domain/file';
import { withQuery } from '@/domain/target';
import { t } from './strings';

const open = (route: string, { repo, path, ref }: FilePlace) =>
  router.push(withQuery(route, { repo, path, ref }) as Href);

export const openEditor = (file: FilePlace) => open('/edit-file', file);

export const newFileAction = (folder: FilePlace) => ({
  label: t('newFile'),
  onPress: () => open('/new-file', folder),
});
