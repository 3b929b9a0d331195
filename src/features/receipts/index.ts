export { hasReceipt, type ReceiptSharing, useReceiptSharing } from './hooks/useReceiptSharing';
