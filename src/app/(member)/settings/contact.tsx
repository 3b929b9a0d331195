export { AddContactScreen as default } from '@/features/account/screens/AddContactScreen';
