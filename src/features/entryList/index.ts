export { formatCategorySummary } from './categorySummary';
export { ClubEntryListsRow } from './components/ClubEntryListsRow';
export { EntrantRow } from './components/EntrantRow';
export { RosterExportRow } from './components/RosterExportRow';
