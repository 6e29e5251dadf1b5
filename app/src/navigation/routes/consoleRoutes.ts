import {defineRoute} from '../defineRoute';

export const consoleRoutes = {
  Console: defineRoute('admin', () => import('../../scenes/console/ConsoleScene')),
  CreateLeague: defineRoute(
    'admin/new-league',
    () => import('../../scenes/league-form/CreateLeagueScene'),
  ),
  EditLeague: defineRoute(
    'admin/leagues/:leagueId/edit',
    () => import('../../scenes/league-form/EditLeagueScene'),
  ),
  ManageLeague: defineRoute(
    'admin/leagues/:leagueId',
    () => import('../../scenes/manage-league/ManageLeagueScene'),
  ),
  Sports: defineRoute('admin/sports', () => import('../../scenes/sports/SportsScene')),
  CreateSport: defineRoute(
    'admin/new-sport',
    () => import('../../scenes/sport-form/CreateSportScene'),
  ),
  EditSport: defineRoute(
    'admin/sports/:sportId',
    () => import('../../scenes/sport-form/EditSportScene'),
  ),
  Announcements: defineRoute(
    'announcements',
    () => import('../../scenes/announcements/AnnouncementsScene'),
  ),
  Announcement: defineRoute(
    'announcements/:announcementId',
    () => import('../../scenes/announcement/AnnouncementScene'),
  ),
  PostAnnouncement: defineRoute(
    'admin/leagues/:leagueId/announce',
    () => import('../../scenes/announcement-form/PostAnnouncementScene'),
  ),
  EditAnnouncement: defineRoute(
    'admin/announcements/:announcementId',
    () => import('../../scenes/announcement-form/EditAnnouncementScene'),
  ),
};
