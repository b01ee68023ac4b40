export { RepositoryListScreen as default } from '@/features/repositories';
