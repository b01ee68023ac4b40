export { ProjectList } from './components/ProjectList';
export { newProjectAction, NewProjectScreen } from './screens/NewProjectScreen';
