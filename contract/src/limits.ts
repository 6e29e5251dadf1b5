/** Each value is a maximum, unless its name says otherwise. */
export const LIMITS = {
  requestBytes: 256 * 1024,
  socketFrameBytes: 16 * 1024,

  signInCodeLength: 8,
  photoBytes: 10 * 1024 * 1024,
  photoSidePixels: 384,
  searchLength: 80,
  searchResults: 20,

  sportsPerSchool: 100,
  sportNameLength: 40,
  statKeysPerSport: 12,
  divisionsPerLeague: 32,
  teamsPerLeague: 256,
  gamesPerLeague: 10_000,
  teamsPerBracket: 128,

  playersPerRoster: 100,
  teamNameMinLength: 3,
  teamNameLength: 30,
  jersey: 999,
  rejectionReasonLength: 200,
  positionLength: 40,
  noteLength: 280,
  skill: 5,
  /** Per sender. Accepted invites and requests are not counted. */
  joinRequestsPerHour: 120,
  /** The part of `joinRequestsPerHour` that can go to one user or one team. */
  joinRequestsPerRecipientPerHour: 5,

  score: 999,
  statValue: 999,
  /** The largest margin that one game adds to a team's score difference. */
  countedMargin: 10,

  announcementTitleLength: 80,
  announcementBodyLength: 2000,
  announcementsPerPage: 20,
  notificationsPerPage: 50,
} as const;
