export { ClubEntryListsRow } from './components/ClubEntryListsRow';
export { RosterExportRow } from './components/RosterExportRow';
