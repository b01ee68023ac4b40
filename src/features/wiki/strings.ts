import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('wiki', {
  wiki: 'Wiki',
  none: 'No wiki pages yet',
  updated: 'Updated {{when}}',
  newPage: 'New wiki page',
  editorTabs: 'Wiki editor',
  write: 'Write',
  preview: 'Preview',
  nothingToPreview: 'Nothing to preview',
  title: 'Title',
  content: 'Content',
  contentHint: 'Markdown',
  save: 'Save',
  titleMissing: 'Enter a title',
  titleReserved: 'This title is reserved',
  titleTooLong: 'Use a shorter title',
  titleTaken: 'A page with this title already exists',
});
