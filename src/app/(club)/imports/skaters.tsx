export { SkaterImportScreen as default } from '@/features/imports/screens/SkaterImportScreen';
