import { useState } from 'react';

import { useSessionStore } from './sessionStore';
import type { User } from '../api/types';

/** The signed-in user, for a screen behind the session guard. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  // On sign-out, a screen renders once more before the guard unmounts it.
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error('useCurrentUser was called without a session');
  return currentUser;
}
