export { AppProviders } from './AppProviders';
export { UnknownRouteScreen } from './fallbackScreens';
export { ItemPane, ItemRoute } from './ItemPane';
export { MainTabs } from './MainTabs';
export { ModalStack, RootStack, TabStack } from './stacks';
export { InboxRoute, ItemListRoute } from './listRoutes';
export { useRepositoryParams } from './repositoryParams';
export { RepositoryRoute } from './RepositoryRoute';
