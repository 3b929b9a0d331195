export { useCheckInListPurge } from './hooks/useCheckInListPurge';
export { encodePass } from './passCode';
export { useSavedListsQuery } from './savedLists';
