export { NewRepositoryScreen } from './screens/NewRepositoryScreen';
export { RepositoryListScreen } from './screens/RepositoryListScreen';
export { RepositoryScreen, type SectionContents } from './screens/RepositoryScreen';
export { RepositorySettingsScreen } from './screens/RepositorySettingsScreen';
