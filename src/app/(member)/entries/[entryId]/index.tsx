export { EntryDetailScreen as default } from '@/features/entries/screens/EntryDetailScreen';
