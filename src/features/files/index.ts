export { FolderList } from './components/FolderList';
export { ReadmeView } from './components/ReadmeView';
export { newFileAction } from './editorRoutes';
export { FileEditorScreen } from './screens/FileEditorScreen';
export { PathScreen } from './screens/PathScreen';
