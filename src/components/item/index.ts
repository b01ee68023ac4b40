export { AssigneeSheet, LabelSheet, readingState } from './choiceSheets';
export { editWithUndo } from './editWithUndo';
export { AssigneePicker, LabelPicker, MilestonePicker, toggleSteps } from './itemPickers';
export { RepositorySheet } from './RepositorySheet';
export { useSettled } from './useSettled';
