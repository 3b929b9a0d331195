export { MyEntriesScreen as default } from '@/features/entries/screens/MyEntriesScreen';
