export { EnteredEventListScreen as default } from '@/features/entryList/screens/EnteredEventListScreen';
