export { ManagedEventListScreen as default } from '@/features/eventEditor/screens/ManagedEventListScreen';
