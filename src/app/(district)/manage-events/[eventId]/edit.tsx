export { EditEventScreen as default } from '@/features/eventEditor/screens/EditEventScreen';
