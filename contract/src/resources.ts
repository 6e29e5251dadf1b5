/**
 * The kinds of data that a `changed` frame can report as stale. They are also the app's cache tags.
 * Each comment names what the optional `id` of a `Resource` refers to.
 */
export const RESOURCE_TYPES = [
  'Me',
  'Admins',
  'Sports',
  'LeagueList',
  'League', // league
  'Registrations', // league
  'FreeAgents', // league
  'Announcements', // league
  'LeagueGames', // league: its schedule, standings, bracket and stats
  'GameList', // lists of games that span leagues
  'Game', // game
  'TeamList',
  'Team', // team
  'JoinRequests',
  'Channels',
  'Messages', // channel
  'Notifications',
] as const;

/** Without `id`, refers to every resource of the type. */
export interface Resource {
  type: (typeof RESOURCE_TYPES)[number];
  id?: string;
}
