export { InboxScreen as default } from '@/features/notifications/screens/InboxScreen';
