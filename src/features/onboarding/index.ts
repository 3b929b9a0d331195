export { FirstStepsSection } from './components/FirstStepsSection';
export { useAddSkaterPrompt } from './hooks/useAddSkaterPrompt';
