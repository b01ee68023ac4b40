export { NewRepositoryScreen as default } from '@/features/repositories';
