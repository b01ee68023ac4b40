export { WikiList } from './components/WikiList';
export { newWikiPageAction, WikiEditorScreen } from './screens/WikiEditorScreen';
export { WikiPageScreen } from './screens/WikiPageScreen';
