/** The signed-in user and their staff scopes, read from the role rows on every request. */
export type SessionUser = {
  id: string;
  sessionId: string;
  isStateAdmin: boolean;
  /** Excludes suspended clubs, whose admins have no staff access. */
  adminClubIds: string[];
  officialDistrictIds: string[];
};
