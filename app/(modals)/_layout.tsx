export { ModalStack as default } from '@/shell';
