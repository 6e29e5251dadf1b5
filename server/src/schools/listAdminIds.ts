import type {Database} from '../db/database';

export async function listAdminIds(db: Database, schoolId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('schoolId', '=', schoolId)
    .where(eb => eb.ref('isAdmin'))
    .execute();
  return admins.map(admin => admin.id);
}
