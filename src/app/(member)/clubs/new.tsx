export { RegisterClubScreen as default } from '@/features/directory/screens/RegisterClubScreen';
