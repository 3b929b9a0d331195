export { hasReceipt, useReceiptSharing } from './hooks/useReceiptSharing';
