import { renderApp } from './renderApp';

export function renderConsole({ club, clubAdmin }, tab) {
  return renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=${tab}` });
}
