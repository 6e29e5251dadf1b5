/** A signed-in user, who may not have picked a school yet. */
export interface Session {
  sessionId: string;
  userId: string;
  schoolId: string | null;
  isAdmin: boolean;
}

/** The member of a school on whose behalf a use case runs. */
export interface Viewer {
  userId: string;
  schoolId: string;
  isAdmin: boolean;
}
