export { ClubRemindersRow } from './components/ClubRemindersRow';
