export { ClubScreen as default } from '@/features/directory/screens/ClubScreen';
