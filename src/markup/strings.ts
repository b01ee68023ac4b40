import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('markup', {
  tooLarge: 'Too large, open in browser',
  done: 'Done',
  notDone: 'Not done',
  image: 'Image',
  note: 'Note',
  tip: 'Tip',
  important: 'Important',
  warning: 'Warning',
  caution: 'Caution',
});
