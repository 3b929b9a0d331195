export { ManageScreen as default } from '@/features/manage/screens/ManageScreen';
