export { AddMemberScreen as default } from '@/features/claims/screens/AddMemberScreen';
