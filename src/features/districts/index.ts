export { KarnatakaDistrictsButton } from './components/KarnatakaDistrictsButton';
