export { CodeForm } from './components/CodeForm';
export { requestCode } from './requestCode';
