export { AttachmentList } from './components/AttachmentList';
export { FormAttachmentsInput } from './components/FormAttachmentsInput';
