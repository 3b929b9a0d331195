export { useAddSkaterPrompt } from './hooks/useAddSkaterPrompt';
