import {defineRoute} from '../defineRoute';

export const accountRoutes = {
  Admins: defineRoute('admin/admins', () => import('../../scenes/admins/AdminsScene')),
};
