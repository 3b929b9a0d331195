import { useSessionStore } from './sessionStore';
import { callApi } from '../api/apiClient';

/** Signs this phone out, which clears everything on it. The server's session is deleted if the server is reachable. */
export function signOut(): void {
  callApi((apiClient) => apiClient.DELETE('/auth/session')).catch(() => undefined);
  endSession();
}

/** Signs this phone out after the server has already ended the session. */
export function endSession(): void {
  useSessionStore.setState({ token: null, user: null, hasExpired: false });
}
