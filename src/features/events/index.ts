export { useEligibilityQuery, useEventListQuery, useEventQuery } from './api';
export { EventCard } from './components/EventCard';
export { UpcomingEventsSection } from './components/UpcomingEventsSection';
export { buildEntryFormPath, buildPaymentPath } from './entryPaths';
export { formatFee, getEventColor } from './eventAppearance';
export { useRegistrationStatus } from './hooks/useRegistrationStatus';
