export { CommitList } from './components/CommitList';
export { CommitScreen } from './screens/CommitScreen';
