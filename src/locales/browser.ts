import { defineStrings } from './defineStrings';

export const browserText = defineStrings('browser', {
  open: 'Open in browser',
  openNamed: 'Open in browser: {{title}}',
});
