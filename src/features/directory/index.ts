export { ClubPickerSheet } from './components/ClubPickerSheet';
export { ClubStatusChip } from './components/ClubStatusChip';
export { ContactGroup } from './components/ContactGroup';
export { ProfileHeader } from './components/ProfileHeader';
export {
  useClubListQuery,
  useClubQuery,
  useDistrictListQuery,
  useDistrictQuery,
} from './hooks/directoryQueries';
