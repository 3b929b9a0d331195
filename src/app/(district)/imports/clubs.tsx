export { ClubImportScreen as default } from '@/features/imports/screens/ClubImportScreen';
