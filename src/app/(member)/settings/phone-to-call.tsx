export { UnverifiedPhoneScreen as default } from '@/features/account/screens/UnverifiedPhoneScreen';
