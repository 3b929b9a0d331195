export { RefundQueueScreen as default } from '@/features/refunds/screens/RefundQueueScreen';
