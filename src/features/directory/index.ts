export { ClubPickerSheet } from './components/ClubPickerSheet';
export { ClubStatusChip } from './components/ClubStatusChip';
export { ContactGroup } from './components/ContactGroup';
export { ProfileHeader } from './components/ProfileHeader';
export { PublicEmailInput, PublicPhoneInput } from './components/PublicContactInputs';
export {
  findLoadedClub,
  useClubListQuery,
  useClubQuery,
  useDistrictListQuery,
  useDistrictQuery,
} from './hooks/directoryQueries';
