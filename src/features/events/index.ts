export { EventCard } from './components/EventCard';
export { useEligibilityQuery, useEventQuery } from './hooks/eventQueries';
export { useRegistrationStatus } from './hooks/useRegistrationStatus';
