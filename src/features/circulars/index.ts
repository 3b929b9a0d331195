export { LatestCircularSection } from './components/LatestCircularSection';
