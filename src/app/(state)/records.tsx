export { RecordSearchScreen as default } from '@/features/records/screens/RecordSearchScreen';
