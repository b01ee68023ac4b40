export { NotificationSettings } from './components/NotificationSettings';
export { PermissionCard } from './components/PermissionCard';
