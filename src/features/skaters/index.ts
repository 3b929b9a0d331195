export { OwnSkatersSection } from './components/OwnSkatersSection';
