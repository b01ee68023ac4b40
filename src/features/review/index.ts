export { usePullParts } from './hooks/usePullParts';
