export { UnenteredMembersScreen as default } from '@/features/approvals/screens/UnenteredMembersScreen';
