export { RegisterExportRow } from './components/RegisterExportRow';
