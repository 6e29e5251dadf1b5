/** Each value is a maximum, unless its name says otherwise. */
export const LIMITS = {
  requestBytes: 256 * 1024,
  socketFrameBytes: 16 * 1024,
  requestIdLength: 64,

  signInCodeLength: 8,
  signInCodeMinutes: 10,
  signInCodeAttempts: 5,
  signInCodesPerHour: 5,
  /** Per IP address, which a whole campus shares. Every other rate is per user or email. */
  signInRequestsPerMinute: 3000,
  sessionIdleDays: 90,
  displayNameLength: 40,
  profileEditsPerMinute: 240,
  photoBytes: 10 * 1024 * 1024,
  photoMegapixels: 64,
  photoSidePixels: 384,
  photoChangesPerMinute: 10,
  searchLength: 80,
  searchResults: 20,
  searchesPerMinute: 240,

  sportsPerSchool: 100,
  sportNameLength: 40,
  statKeysPerSport: 12,
  statKeyLength: 30,
  leagueNameLength: 60,
  seasonLength: 30,
  pointsPerResult: 10,
  divisionsPerLeague: 32,
  divisionNameLength: 30,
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
  newTeamsPerHour: 30,
  /** For each of: team edits, member edits, registrations and free-agent posts. */
  teamWritesPerMinute: 120,
  /** Accepted invites and requests are not counted. */
  joinRequestsPerHour: 120,
  /** The part of `joinRequestsPerHour` that can go to one user or one team. */
  joinRequestsPerRecipientPerHour: 5,

  minGameMinutes: 5,
  gameMinutes: 600,
  round: 999,
  venueLength: 60,
  changeReasonLength: 120,
  daysPerPlan: 366,
  startTimesPerPlan: 24,
  venuesPerPlan: 32,
  gamesPerTeamPerDay: 10,
  /** Games times the players of their teams, which bounds the duration of one publish. */
  notificationsPerPublish: 200_000,

  score: 999,
  statValue: 999,
  /** The largest margin that one game adds to a team's score difference. */
  countedMargin: 10,
  playersPerLeaderboard: 10,

  announcementTitleLength: 80,
  announcementBodyLength: 2000,
  announcementsPerPage: 20,
  notificationsPerPage: 50,

  messageLength: 2000,
  messagesPerMinute: 60,
  defaultMessagesPerPage: 50,
  messagesPerPage: 500,
  /** A channel's `unreadCount` saturates at this value. */
  unreadCount: 100,
} as const;
