export { ClubContactScreen as default } from '@/features/approvals/screens/ClubContactScreen';
