export { CircularReaderScreen as default } from '@/features/circulars/screens/CircularReaderScreen';
