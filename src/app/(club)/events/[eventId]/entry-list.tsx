export { EntryListScreen as default } from '@/features/entryList/screens/EntryListScreen';
