export { ReenterTokenScreen as default } from '@/features/setup';
