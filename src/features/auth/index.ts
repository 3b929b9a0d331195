export { requestCode } from './api';
export { CodeForm } from './components/CodeForm';
