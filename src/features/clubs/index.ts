export { findLoadedClub, updateClub, useClubListQuery, useClubQuery } from './api';
export { ClubPickerSheet } from './components/ClubPickerSheet';
export { ClubStatusChip } from './components/ClubStatusChip';
