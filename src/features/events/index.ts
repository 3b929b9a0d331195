export { EventCard } from './components/EventCard';
export { UpcomingEventsSection } from './components/UpcomingEventsSection';
export { formatFee, getEventColor } from './eventAppearance';
export { useEligibilityQuery, useEventListQuery, useEventQuery } from './hooks/eventQueries';
export { useRegistrationStatus } from './hooks/useRegistrationStatus';
