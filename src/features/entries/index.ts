export { HomeEntriesSection } from './components/HomeEntriesSection';
export { PaymentDueCards } from './components/PaymentDueCards';
export { SkaterEntryHistory } from './components/SkaterEntryHistory';
export { usePaymentMinutesLeft } from './hooks/usePaymentMinutesLeft';
