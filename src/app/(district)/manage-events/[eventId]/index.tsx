export { ManagedEventScreen as default } from '@/features/eventEditor/screens/ManagedEventScreen';
