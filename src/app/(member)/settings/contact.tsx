export { ContactScreen as default } from '@/features/account/screens/ContactScreen';
