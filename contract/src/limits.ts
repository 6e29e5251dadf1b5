export const LIMITS = {
  teamsPerLeague: 256,
  gamesPerLeague: 10_000,
  teamsPerBracket: 128,
  playersPerRoster: 100,
  requestBytes: 256 * 1024,
  socketFrameBytes: 16 * 1024,
  photoBytes: 10 * 1024 * 1024,
  score: 999,
  statValue: 999,
  /** The largest margin that one game adds to a team's score difference. */
  countedMargin: 10,
  signInCodeLength: 8,
  notificationsPerPage: 50,
} as const;
