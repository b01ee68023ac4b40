export { InboxScreen } from './screens/InboxScreen';
export { showUnread } from './view';
