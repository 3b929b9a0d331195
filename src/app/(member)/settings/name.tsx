export { EditNameScreen as default } from '@/features/account/screens/EditNameScreen';
