export { type RefundListStatus, useRefundTotalQuery } from './api';
export { RefundList } from './components/RefundList';
export { RefundStatusChips } from './components/RefundStatusChips';
