import {defineRoute} from '../defineRoute';

export const consoleRoutes = {
  Console: defineRoute('admin', () => import('../../scenes/console/ConsoleScene')),
  Announcement: defineRoute(
    'announcements/:announcementId',
    () => import('../../scenes/announcement/AnnouncementScene'),
  ),
};
