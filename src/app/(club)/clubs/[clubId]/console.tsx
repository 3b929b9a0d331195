export { ClubConsoleScreen as default } from '@/features/approvals/screens/ClubConsoleScreen';
