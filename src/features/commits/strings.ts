import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('commits', {
  none: 'No commits yet',
  commit: 'Commit {{sha}}',
  changed_one: '{{count}} changed file',
  changed_other: '{{count}} changed files',
  noFiles: 'This commit changes no files',
  added: 'Added',
  removed: 'Removed',
  modified: 'Modified',
});
