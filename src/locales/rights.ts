import { defineStrings } from './defineStrings';

export const rightsText = defineStrings('rights', {
  archived: 'This repository is archived',
  notWriter: 'Needs write access to this repository',
  noPushRight: 'You can only read this repository',
});
