export { EventCard } from './components/EventCard';
export { UpcomingEventsSection } from './components/UpcomingEventsSection';
export { buildEntryFormPath, buildPaymentPath } from './entryPaths';
export { formatFee, getEventColor } from './eventAppearance';
export { useEligibilityQuery, useEventListQuery, useEventQuery } from './hooks/eventQueries';
export { useRegistrationStatus } from './hooks/useRegistrationStatus';
