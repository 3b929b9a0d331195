export { OpenEventListScreen as default } from '@/features/approvals/screens/OpenEventListScreen';
