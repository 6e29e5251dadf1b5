import {defineRoute} from '../defineRoute';

export const accountRoutes = {
  EditName: defineRoute('profile/name', () => import('../../scenes/profile/EditNameScene')),
  Admins: defineRoute('admin/admins', () => import('../../scenes/admins/AdminsScene')),
  AppointAdmin: defineRoute(
    'admin/admins/new',
    () => import('../../scenes/admins/AppointAdminScene'),
  ),
};
