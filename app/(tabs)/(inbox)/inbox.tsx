export { InboxRoute as default } from '@/shell';
