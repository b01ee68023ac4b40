import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('wiki', {
  wiki: 'Wiki',
  none: 'No wiki pages yet',
  noneDetail: 'Start with a page named Home, using the plus above.',
  updated: 'Updated {{when}}',
  newPage: 'New wiki page',
  title: 'Title',
  content: 'Content',
  save: 'Save',
  titleMissing: 'Enter a title',
  titleReserved: 'This title is reserved',
  titleTooLong: 'Use a shorter title',
  titleTaken: 'A page with this title already exists',
});
