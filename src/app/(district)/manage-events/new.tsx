export { NewEventScreen as default } from '@/features/eventEditor/screens/NewEventScreen';
