export { EventListScreen as default } from '@/features/events/screens/EventListScreen';
