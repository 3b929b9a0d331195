export { HomeEntriesSection } from './components/HomeEntriesSection';
export { PaymentDueCards } from './components/PaymentDueCards';
export { SkaterEntryHistory } from './components/SkaterEntryHistory';
export { useEntryQuery } from './hooks/entryQueries';
export { usePaymentMinutesLeft } from './hooks/usePaymentMinutesLeft';
