import { defineStrings } from './defineStrings';

export const rightsText = defineStrings('rights', {
  archived: 'This repository is archived',
  noPushRight: 'You can only read this repository',
});
