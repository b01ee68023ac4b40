export { AppProviders } from './AppProviders';
export { UnknownRouteScreen } from './fallbackScreens';
export { MainTabs } from './MainTabs';
export { ModalStack, RootStack, TabStack } from './stacks';
