export const CONSOLE_LIMITS = {
  sportsPerSchool: 100,
  sportNameLength: 40,
  statKeysPerSport: 12,
  divisionsPerLeague: 32,
  announcementTitleLength: 80,
  announcementBodyLength: 2000,
  announcementsPerPage: 20,
} as const;
