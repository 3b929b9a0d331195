import { renderApp } from './renderApp';
import { server } from './server';

/** Starts the app at `path` as a new state admin, and returns that user. */
export async function renderAsStateAdmin(path: string) {
  const user = await server.call('createStateAdmin');
  await renderApp({ user, path });
  return user;
}
