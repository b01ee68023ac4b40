export { NewIssueScreen } from './screens/NewIssueScreen';
