export { showAllOpen } from './choices';
export { ItemListScreen } from './screens/ItemListScreen';
export { RepositoryItemList } from './screens/RepositoryItemList';
