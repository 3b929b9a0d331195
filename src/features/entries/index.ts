export { formatCategoryLines } from './categoryLines';
export { NextSkaterButton } from './components/EntryButtons';
export { HomeEntriesSection } from './components/HomeEntriesSection';
export { PaymentDueCards } from './components/PaymentDueCards';
export { SkaterEntryHistory } from './components/SkaterEntryHistory';
export { getSkaterName } from './entryState';
export { useNextSkater } from './hooks/useNextSkater';
export { usePaymentMinutesLeft } from './hooks/usePaymentMinutesLeft';
