export { DirectoryScreen as default } from '@/features/directory/screens/DirectoryScreen';
